import { OpenAction, type FillPlace, type ManifestView } from '@waste/frontend';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Notice } from '../../components';
import { useAppNavigation } from '../../navigation/types';

/** What the reader should know before the record itself. */
export function ManifestAlerts({ view }: { view: ManifestView }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openAction = useContext(OpenAction);

  function goFill(place: FillPlace) {
    if (place.kind === 'here') openAction(place.action);
    else if (place.kind === 'organization') navigation.navigate('Organization');
    else navigation.navigate('SetupItem', { list: place.list, id: place.id });
  }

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
        <>
          <Notice title={t('Missing fields')} message={view.missingIntro} />
          <Card rows>
            {view.missing.map(({ key, label, ownerName, place }) => (
              <ListRow
                key={key}
                icon="edit-3"
                tone="waiting"
                title={label}
                detail={ownerName}
                onPress={place && (() => goFill(place))}
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
