import type { Calendar } from '@waste/frontend';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconButton, Row, Text } from '../../components';
import { makeStyles, PRESSED, RADIUS } from '../../styles/theme';

/** Seven columns cannot grow much. The list under them says the same at any size. */
const FITTED = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** Each day with the number of requests that it suits. Pressing one narrows the list to those. */
export function WeekStrip({ calendar }: { calendar: Calendar }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { month, days, day, toggleDay, showEarlier, showLater } = calendar;
  return (
    <View>
      <Row gap={0} style={styles.head}>
        <Text variant="label" style={styles.month}>
          {month}
        </Text>
        <IconButton
          icon="chevron-left"
          label={t('Earlier days')}
          disabled={!showEarlier}
          onPress={() => showEarlier?.()}
        />
        <IconButton icon="chevron-right" label={t('Later days')} onPress={showLater} />
      </Row>
      <View role="group" aria-label={t('Calendar')} style={styles.days}>
        {days.map(({ date, weekday, number, count, isToday, label }) => {
          const chosen = date === day;
          return (
            <Pressable
              key={date}
              role="checkbox"
              aria-label={label}
              aria-checked={chosen}
              onPress={() => toggleDay(date)}
              style={({ pressed }) => [
                styles.day,
                isToday && styles.today,
                chosen && styles.chosen,
                pressed && PRESSED,
              ]}
            >
              <Text {...FITTED} variant="caption" style={chosen && styles.chosenText}>
                {weekday}
              </Text>
              <Text {...FITTED} variant="strong" style={chosen && styles.chosenText}>
                {number}
              </Text>
              <Text {...FITTED} tone="done" center style={[styles.count, count === 0 && styles.hidden]}>
                {count}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  head: { marginTop: -6, marginRight: -10 },
  month: { flex: 1 },
  days: { flexDirection: 'row', gap: 2 },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    paddingVertical: 7,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.brand, backgroundColor: colors.card },
  chosen: { borderColor: colors.action, backgroundColor: colors.action },
  chosenText: { color: colors.onAction },
  count: {
    minWidth: 22,
    paddingHorizontal: 5,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: colors.tones.done.tint,
    fontSize: 11,
    lineHeight: 18,
    fontWeight: '700',
  },
  hidden: { opacity: 0 },
}));
