import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface RowProps {
  children: ReactNode;
  /** Pushes the first and the last child to the two ends. */
  between?: boolean;
  wrap?: boolean;
  gap?: number;
  style?: StyleProp<ViewStyle>;
}

export function Row({ children, between, wrap, gap = 8, style }: RowProps) {
  const styles = useStyles();
  return <View style={[styles.row, { gap }, between && styles.between, wrap && styles.wrap, style]}>{children}</View>;
}

/** A heading over a group of cards or fields. */
export function Section({ title, action, children }: { title: string; action?: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Row between>
        <Text role="heading" aria-level={2} variant="heading" style={styles.fill}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </View>
  );
}

/** A label with its value opposite. */
export function Fact({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.fact}>
      <Text variant="second" style={styles.factLabel}>
        {label}
      </Text>
      <Text variant="label" style={styles.factValue}>
        {value}
      </Text>
    </View>
  );
}

/** A small icon before a line of second text, such as a pin and an address. */
export function IconLine({ icon, children, lines }: { icon: IconName; children: ReactNode; lines?: number }) {
  const styles = useStyles();
  return (
    <View style={styles.iconLine}>
      <View style={styles.lineIcon}>
        <Icon name={icon} size={14} />
      </View>
      <Text variant="second" numberOfLines={lines} style={styles.fill}>
        {children}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  between: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  section: { gap: 12, marginTop: 6 },
  fact: { flexDirection: 'row', gap: 16 },
  factLabel: { maxWidth: '48%' },
  factValue: { flex: 1, textAlign: 'right', fontWeight: '600' },
  iconLine: { flexDirection: 'row', gap: 8 },
  lineIcon: { paddingTop: 3 },
}));
