import { useSignIn } from '@waste/frontend';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FailureNotice, TextField } from '../../components';
import { useAccount } from '../../session/AccountContext';

export function SignInScreen() {
  const { t } = useTranslation();
  const { form, submit, failure, isBusy } = useSignIn(useAccount().keepSession);
  return (
    <View style={{ padding: 20, gap: 16 }}>
      <TextField control={form.control} name="email" label={t('E-mail')} />
      <TextField control={form.control} name="password" label={t('Password')} secureTextEntry />
      <FailureNotice failure={failure} />
      <Button label={t('Sign in')} onPress={() => submit()} busy={isBusy} />
    </View>
  );
}
