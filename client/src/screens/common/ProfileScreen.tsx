import { useSession } from '@waste/frontend';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Text } from '../../components';
import { useAccount } from '../../session/AccountContext';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { me } = useSession();
  const account = useAccount();
  return (
    <Screen title={t('Profile')}>
      <Text variant="heading">{me.name}</Text>
      <Button kind="danger" label={t('Sign out')} onPress={account.signOut} />
    </Screen>
  );
}
