import type { Action, ManifestFact, Mark } from '@waste/frontend';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Tag, Text } from '../../components';
import { makeStyles } from '../../styles/theme';
import { ActionButton } from './ActionDialog';

/** A card's bold reference, with a chip opposite. */
export function CardHead({ title, children }: { title: string; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.head}>
      <Text variant="strong" style={styles.fill}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function Marks({ marks, children }: { marks: Mark[]; children?: ReactNode }) {
  if (marks.length === 0 && !children) return null;
  return (
    <Row wrap gap={6}>
      {children}
      {marks.map((mark) => (
        <Tag key={mark.label} {...mark} />
      ))}
    </Row>
  );
}

/** Labels with their values opposite. A long value goes under its label. */
export function Facts({ facts }: { facts: ManifestFact[] }) {
  const styles = useStyles();
  return facts.map(({ label, value, missing, note }, i) => (
    <View key={i} accessible>
      <View style={styles.fact}>
        <Text variant="second" style={styles.shrink}>
          {label}
        </Text>
        <Text variant="label" tone={missing ? 'refused' : undefined} style={styles.value}>
          {value}
        </Text>
      </View>
      {!!note && (
        <Text variant="caption" tone="underWay" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  ));
}

export function ActionRow({ actions }: { actions: Action[] }) {
  const styles = useStyles();
  if (actions.length === 0) return null;
  return (
    <Row wrap>
      {actions.map((action) => (
        <ActionButton key={action.label} action={action} style={styles.grow} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  fact: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
  value: { flexShrink: 1, fontWeight: '600' },
  note: { textAlign: 'right' },
}));
