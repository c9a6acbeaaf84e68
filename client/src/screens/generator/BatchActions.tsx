import type { BatchDetail, PickupRequest } from '@waste/core';
import { useRequestActions, useSettleRejection, type Outcome } from '@waste/frontend';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Notice, toast, useDialog } from '../../components';
import { useAppNavigation } from '../../navigation/types';

async function told<Data>(write: Promise<Outcome<Data>>, saved: string): Promise<Outcome<Data>> {
  const outcome = await write;
  toast.outcome(outcome, saved);
  return outcome;
}

export function RequestActions({ request }: { request: PickupRequest }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dialog = useDialog();
  const { canEdit, canCancel, remove, cancel } = useRequestActions(request);
  if (!canEdit && !canCancel) return null;

  const askToCancel = () =>
    dialog.reason({
      title: t('Cancel this pickup?'),
      message: t('It stays in the list, with your reason.'),
      confirmLabel: t('Cancel pickup'),
      cancelLabel: t('Keep it'),
      danger: true,
      run: (reason) => told(cancel(reason), t('Pickup cancelled')),
    });

  async function askToDelete() {
    const deleted = await dialog.confirm({
      title: t('Delete this request?'),
      message: t('This cannot be undone.'),
      confirmLabel: t('Delete'),
      cancelLabel: t('Keep it'),
      danger: true,
      run: () => told(remove(), t('Request deleted')),
    });
    if (deleted) navigation.goBack();
  }

  return (
    <Card rows>
      {canEdit && (
        <ListRow
          icon="edit-2"
          title={t('Edit request')}
          onPress={() => navigation.navigate('Request', { id: request.id })}
        />
      )}
      {canCancel && <ListRow icon="slash" tone="waiting" title={t('Cancel pickup')} onPress={askToCancel} />}
      {canEdit && <ListRow icon="trash-2" tone="refused" title={t('Delete request')} onPress={askToDelete} />}
    </Card>
  );
}

/** Rejected waste needs attention until the admin records where it went. */
export function RejectionNotice({ batch }: { batch: BatchDetail }) {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { canSettle, settle } = useSettleRejection(batch);
  if (!batch.rejectionOpen) return null;

  const ask = () =>
    dialog.reason({
      title: t('Where did the rejected waste go?'),
      label: t('Destination'),
      confirmLabel: t('Save'),
      run: (destination) => told(settle(destination), t('Destination recorded')),
    });

  return (
    <Notice
      tone="refused"
      title={t('Where the rejected waste went is not recorded yet')}
      message={batch.rejectReason ?? undefined}
    >
      {canSettle && <Button small label={t('Record where it went')} onPress={ask} />}
    </Notice>
  );
}
