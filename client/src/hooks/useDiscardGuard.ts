import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../components/DialogProvider';

/**
 * Asks before a stack screen with unsaved typing is left.
 * Call the returned `release` after a save, to leave without the question.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const released = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const leave =
      released.current ||
      (await dialog.confirm({
        title: t('Discard what you typed?'),
        message: t('It has not been saved.'),
        confirmLabel: t('Discard'),
        cancelLabel: t('Keep editing'),
        danger: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return useCallback(() => void (released.current = true), []);
}
