import type { FillPlace, ManifestView } from '@waste/frontend';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { ActionButton } from './ActionDialog';

function FillButton({ label, place }: { label: string; place: FillPlace }) {
  const navigation = useAppNavigation();
  const look = { small: true, kind: 'neutral', icon: 'edit-3', label } as const;
  if (place.kind === 'here') return <ActionButton action={place.action} {...look} />;
  if (place.kind === 'organization') return <Button {...look} onPress={() => navigation.navigate('Organization')} />;
  return <Button {...look} onPress={() => navigation.navigate('SetupItem', { list: place.list, id: place.id })} />;
}

/** What the reader should know before the record itself. */
export function ManifestAlerts({ view }: { view: ManifestView }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      {view.notices.map(({ tone, text, link }) => (
        <Notice key={text} tone={tone} message={text}>
          {link && (
            <Button
              small
              kind="neutral"
              label={link.label}
              onPress={() => navigation.push('Manifest', { id: link.manifestId })}
            />
          )}
        </Notice>
      ))}
      {view.missing.length > 0 && (
        <Notice title={t('Missing fields')} message={view.missingIntro}>
          {view.missing.map(({ key, label, place }) =>
            place ? (
              <FillButton key={key} label={label} place={place} />
            ) : (
              <Text key={key} variant="label" tone="waiting">
                {label}
              </Text>
            ),
          )}
        </Notice>
      )}
    </>
  );
}
