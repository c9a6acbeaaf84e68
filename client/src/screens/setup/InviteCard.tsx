import type { User } from '@waste/core';
import { useInviteLink } from '@waste/frontend';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { Button, Card, FailureNotice, Notice, Text, toast } from '../../components';

export function InviteCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const { url, status, warning, failure, resend, isResending, resentMessage } = useInviteLink(user);
  // The system's share sheet also offers Copy. A browser may have none.
  const share = (message: string) => Share.share({ message }).catch(() => toast.info(t('Select the link and copy it')));
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="heading">
        {t('Invite')}
      </Text>
      {!!status && <Text variant="second">{status}</Text>}
      {!!warning && <Notice message={warning} />}
      {!!url && (
        <>
          <Text selectable variant="caption">
            {url}
          </Text>
          <Button
            small
            kind="secondary"
            icon="share-2"
            label={t('Share or copy the link')}
            onPress={() => share(url)}
          />
        </>
      )}
      <FailureNotice failure={failure} />
      <Button
        small
        kind="neutral"
        icon="send"
        label={t('Resend invite')}
        busy={isResending}
        onPress={async () => toast.outcome(await resend(), resentMessage)}
      />
    </Card>
  );
}
