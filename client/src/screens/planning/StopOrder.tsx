import { STATUS_TONES } from '@waste/core';
import { useFormat, type Planner, type PlanStop } from '@waste/frontend';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Icon, StatusChip, Text } from '../../components';
import { PinRow, useFirstRows } from '../../components/map/PinList';
import { makeStyles, RADIUS, TOUCH } from '../../styles/theme';

interface Props {
  planner: Planner;
  /** Scrolls by itself when a stop is dragged to its edge. */
  scrollRef: AnimatedRef<ScrollView>;
  onOpen: (id: string) => void;
}

export function StopOrder({ planner, scrollRef, onOpen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { worked, stops, goneIds } = planner;
  const { rows, more } = useFirstRows(stops, 10);

  function renderStop({ item: stop, index }: { item: PlanStop; index: number }) {
    const facts = [format.quantity(stop.estQty, stop.unit), planner.fieldsOf(stop).officialNumber, stop.wasteName];
    const label = String(worked.length + index + 1);
    return (
      <View style={styles.stop}>
        <View style={styles.fill}>
          <PinRow
            pin={{ label, title: stop.siteName, subtitle: facts.filter(Boolean).join(' · ') }}
            trailing={null}
            onPress={() => onOpen(stop.id)}
          >
            {goneIds.has(stop.id) && (
              <Text variant="caption" tone="refused">
                {t('No longer open')}
              </Text>
            )}
          </PinRow>
        </View>
        <Sortable.Handle>
          <View role="img" aria-label={t('Move {{site}}', { site: stop.siteName })} style={styles.handle}>
            <Icon name="menu" size={20} />
          </View>
        </Sortable.Handle>
      </View>
    );
  }

  return (
    <View style={styles.list}>
      {worked.map(({ id, siteName, wasteName, status }, i) => (
        <View key={id} style={styles.worked}>
          <PinRow
            pin={{ label: String(i + 1), title: siteName, subtitle: wasteName, tone: STATUS_TONES[status] }}
            trailing={
              <View>
                <StatusChip status={status} />
              </View>
            }
          />
        </View>
      ))}
      <Sortable.Grid
        data={rows}
        renderItem={renderStop}
        rowGap={8}
        customHandle
        overDrag="vertical"
        dragActivationDelay={0}
        activeItemScale={1.02}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        onDragEnd={({ fromIndex, toIndex }) => planner.move(fromIndex, toIndex)}
      />
      {more}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  list: { gap: 8 },
  stop: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  worked: { paddingHorizontal: 15, borderRadius: RADIUS.field, backgroundColor: colors.field },
  fill: { flex: 1 },
  handle: { width: TOUCH + 8, height: 56, alignItems: 'center', justifyContent: 'center' },
}));
