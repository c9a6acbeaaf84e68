import { PIN_GLYPHS, pinColors, type MapPin, type MapProps } from '@waste/frontend';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { makeStyles, PRESSED, useColors } from '../../styles/theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

const ROWS_AT_A_TIME = 20;

/** A pin as the map draws it. */
export function PinBadge({ pin }: { pin: Pick<MapPin, 'kind' | 'tone' | 'label'> }) {
  const styles = useStyles();
  const { fill, ink } = pinColors(pin, useColors());
  return (
    <View aria-hidden style={[styles.badge, pin.kind && styles.square, { backgroundColor: fill }]}>
      {pin.kind ? (
        <Svg viewBox="-12 -12 24 24" width={24} height={24}>
          <Path d={PIN_GLYPHS[pin.kind]} fill={ink} />
        </Svg>
      ) : (
        <Text allowFontScaling={false} style={[styles.number, { color: ink }]}>
          {pin.label ?? '•'}
        </Text>
      )}
    </View>
  );
}

/** The first rows of a list that sits in a scrolling screen, and a button for more. A route can have 500 stops. */
export function useFirstRows<Item>(items: Item[], atATime = ROWS_AT_A_TIME) {
  const { t } = useTranslation();
  const [count, setCount] = useState(atATime);
  const left = items.length - count;
  const more = left > 0 && (
    <Button
      small
      kind="plain"
      label={t('Show more ({{left}} left)', { left })}
      onPress={() => setCount(count + atATime)}
    />
  );
  return { rows: items.slice(0, count), more };
}

interface PinRowProps {
  pin: Omit<MapPin, 'id' | 'lat' | 'lng'>;
  onPress?: () => unknown;
  /** In place of the arrow that says it can be pressed. */
  trailing?: ReactNode;
  /** Further lines. */
  children?: ReactNode;
}

export function PinRow({ pin, onPress, trailing, children }: PinRowProps) {
  const styles = useStyles();
  const content = (
    <>
      <PinBadge pin={pin} />
      <View style={styles.words}>
        <Text style={styles.title}>{pin.title}</Text>
        {!!pin.subtitle && <Text variant="caption">{pin.subtitle}</Text>}
        {children}
      </View>
      {trailing === undefined ? onPress && <Icon name="chevron-right" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} style={({ pressed }) => [styles.row, pressed && PRESSED]}>
      {content}
    </Pressable>
  );
}

export function PinList({ pins, onPinPress }: MapProps) {
  const { rows, more } = useFirstRows(pins);
  return (
    <Card rows>
      {rows.map((pin) => (
        <PinRow key={pin.id} pin={pin} onPress={onPinPress && (() => onPinPress(pin.id))} />
      ))}
      {more}
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  badge: { width: 30, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  square: { borderRadius: 9 },
  number: { fontSize: 13, lineHeight: 18, fontWeight: '800' },
  row: { minHeight: 56, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, gap: 1 },
  title: { fontWeight: '600' },
}));
