import type { BatchDetail } from '@waste/core';
import { useBatchView, useRead } from '@waste/frontend';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Fact, IconLine, ListRow, Loaded, Screen, Section, StatusChip, Stepper, Text } from '../../components';
import { MapView } from '../../components/MapView';
import { useAppNavigation, type ScreenProps } from '../../navigation/types';
import { RejectionNotice, RequestActions } from './BatchActions';
import { BatchTags } from './BatchCard';
import { Timeline } from './Timeline';

function Detail({ batch }: { batch: BatchDetail }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { headline, steps, facts, timeline, points } = useBatchView(batch);
  const { manifestId, manifestNumber, manifestStatus } = batch;
  const pins = points.map(({ label, detail, ...point }, i) => ({
    ...point,
    title: label,
    subtitle: detail,
    label: `${i + 1}`,
  }));

  return (
    <>
      <Card style={{ gap: 14 }}>
        <StatusChip status={batch.status} />
        <Text variant="heading" aria-live="polite">
          {headline}
        </Text>
        <Stepper steps={steps} />
        <IconLine icon="map-pin">{batch.siteName}</IconLine>
        <BatchTags batch={batch} />
      </Card>
      <RejectionNotice batch={batch} />
      {manifestId && (
        <Card rows>
          <ListRow
            icon="file-text"
            title={t('Manifest')}
            detail={manifestNumber ?? t('Number pending')}
            trailing={
              manifestStatus && (
                <View>
                  <StatusChip status={manifestStatus} />
                </View>
              )
            }
            onPress={() => navigate('Manifest', { id: manifestId })}
          />
        </Card>
      )}
      <Section title={t('Timeline')}>
        <Timeline entries={timeline} />
      </Section>
      {pins.length > 0 && (
        <Section title={t('On the map')}>
          <MapView pins={pins} height={200} />
        </Section>
      )}
      <Section title={t('Details')}>
        <Card>
          <Fact label={t('Waste type')} value={batch.wasteName} />
          {facts.map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
        </Card>
      </Section>
      <RequestActions request={batch.request} />
    </>
  );
}

export function BatchScreen({ route }: ScreenProps<'Batch'>) {
  const { t } = useTranslation();
  const read = useRead('getBatch', { id: route.params.id });
  return (
    <Screen title={read.data?.wasteName ?? t('Batch')} live onRefresh={read.refetch}>
      <Loaded read={read}>{(batch) => <Detail batch={batch} />}</Loaded>
    </Screen>
  );
}
