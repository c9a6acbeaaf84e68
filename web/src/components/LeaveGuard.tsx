import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';
import { FormDialog } from './dialogs';

/** Pass as the options of `navigate` after a save, to leave without the question. */
export const SAVED = { state: { saved: true } };

/** Asks before unsaved typing is left behind. A page can have only one. */
export function LeaveGuard({ when }: { when: boolean }) {
  const { t } = useTranslation();
  const blocker = useBlocker(({ currentLocation, nextLocation, historyAction }) => {
    const isSaved = historyAction !== 'POP' && nextLocation.state?.saved;
    return (
      when && !isSaved && nextLocation.pathname !== currentLocation.pathname && nextLocation.pathname !== '/sign-in'
    );
  });
  useBeforeUnload(useCallback((event: BeforeUnloadEvent) => when && event.preventDefault(), [when]));
  if (blocker.state !== 'blocked') return null;
  return (
    <FormDialog
      maxWidth="xs"
      danger
      title={t('Leave without saving?')}
      text={t('What you have entered here will be lost.')}
      confirmLabel={t('Leave')}
      cancelLabel={t('Keep editing')}
      onSubmit={blocker.proceed}
      onClose={blocker.reset}
    />
  );
}
