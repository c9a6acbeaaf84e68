import type { Batch } from '@waste/core';
import { receivedBatchView, useRules, useWording } from '@waste/frontend';
import { Button, Card, IconLine, Row, StatusChip, Tag } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { ActionRow, CardHead, Marks } from './parts';

export function ReceivedCard({ batch }: { batch: Batch }) {
  const wording = useWording();
  const { t, format } = wording;
  const navigation = useAppNavigation();
  const { title, origin, received, marks, actions } = receivedBatchView(batch, useRules(), wording);
  const { id, manifestId } = batch;
  return (
    <Card>
      <CardHead title={title}>
        <StatusChip status={batch.status} />
      </CardHead>
      <IconLine icon="map-pin">{origin}</IconLine>
      <IconLine icon="clock">{format.dateTime(batch.updatedAt)}</IconLine>
      <Marks marks={marks}>
        <Tag label={received} />
      </Marks>
      <ActionRow actions={actions} />
      <Row wrap between>
        <Button
          small
          kind="plain"
          icon="list"
          label={t('Timeline')}
          onPress={() => navigation.navigate('Batch', { id })}
        />
        {manifestId && (
          <Button
            small
            kind="plain"
            icon="file-text"
            label={t('Manifest')}
            onPress={() => navigation.navigate('Manifest', { id: manifestId })}
          />
        )}
      </Row>
    </Card>
  );
}
