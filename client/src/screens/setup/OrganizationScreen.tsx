import { useLogo, useOrganizationForm, useSession } from '@waste/frontend';
import * as ImagePicker from 'expo-image-picker';
import { useTranslation } from 'react-i18next';
import { AuthImage, Button, FailureNotice, Section, Text, toast, useDiscardGuard } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { RecordScreen } from './RecordScreen';

async function pickPicture(): Promise<Blob | undefined> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    quality: 0.8,
    // The server does not read HEIC.
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const [asset] = assets ?? [];
  // On a phone, a form takes a file by its address.
  return (
    asset && (asset.file ?? ({ uri: asset.uri, name: 'logo', type: asset.mimeType ?? 'image/jpeg' } as unknown as Blob))
  );
}

function Logo({ path }: { path: string | null }) {
  const { t } = useTranslation();
  const { upload, remove, isSaving, failure } = useLogo();

  async function choose() {
    const picture = await pickPicture().catch(() => toast.error(t('The picture could not be opened')));
    if (picture) await upload(picture);
  }

  return (
    <Section title={t('Logo')}>
      <Text variant="second">{t('A PNG, JPEG or WebP picture of up to 5 MB')}</Text>
      {!!path && (
        <AuthImage
          key={path}
          name="getLogo"
          args={{}}
          label={t('Logo')}
          resizeMode="contain"
          style={{ height: 120, borderRadius: 16 }}
        />
      )}
      <FailureNotice failure={failure} />
      <Button small kind="secondary" icon="image" label={t('Choose a picture')} busy={isSaving} onPress={choose} />
      {!!path && <Button small kind="plain" label={t('Remove logo')} disabled={isSaving} onPress={remove} />}
    </Section>
  );
}

export function OrganizationScreen({ navigation }: ScreenProps<'Organization'>) {
  const { t } = useTranslation();
  const { organization } = useSession();
  const form = useOrganizationForm(organization);
  const release = useDiscardGuard(form.isDirty);

  async function save() {
    if (!toast.outcome(await form.submit(), t('Saved'))) return;
    release();
    navigation.goBack();
  }

  return (
    <RecordScreen title={t('Organisation')} form={form} onSave={save} below={<Logo path={organization.logoPath} />} />
  );
}
