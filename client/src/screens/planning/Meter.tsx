import type { MeterProps } from '@waste/frontend';
import { View } from 'react-native';
import { Row, Text } from '../../components';
import { makeStyles } from '../../styles/theme';

/** A bar under words that say the same. */
export function Meter({ label, text, percent, over }: MeterProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.meter}>
      <Row between wrap gap={4}>
        <Text variant="label">{label}</Text>
        <Text variant={over ? 'label' : 'second'} tone={over ? 'waiting' : undefined}>
          {text}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, over && styles.over, { width: `${Math.min(percent, 100)}%` }]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  meter: { gap: 6 },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.brand },
  over: { backgroundColor: colors.tones.waiting.solid },
}));
