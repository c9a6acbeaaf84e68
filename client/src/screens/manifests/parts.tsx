import type { Action, ManifestFact, Mark } from '@waste/frontend';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Row, Tag, Text, TextBox } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { makeStyles } from '../../styles/theme';
import { ActionButton } from './ActionDialog';

/** A card's bold reference, with a chip opposite. */
export function CardHead({ title, lines, children }: { title: string; lines?: number; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.head}>
      <Text variant="strong" numberOfLines={lines} style={styles.fill}>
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

const RECORDS = {
  Batch: { label: 'Timeline', icon: 'list' },
  Manifest: { label: 'Manifest', icon: 'file-text' },
  Route: { label: 'Route', icon: 'map' },
} as const;

/** Opens a related record, if there is one. */
export function RecordLink({ screen, id }: { screen: keyof typeof RECORDS; id: string | null }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { label, icon } = RECORDS[screen];
  if (!id) return null;
  return <Button small kind="plain" icon={icon} label={t(label)} onPress={() => navigation.navigate(screen, { id })} />;
}

/** For a plate or a manifest's number. */
export function ReferenceSearch(box: ComponentProps<typeof TextBox>) {
  return (
    <TextBox hideLabel icon="search" placeholder={box.label} autoCapitalize="characters" autoCorrect={false} {...box} />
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
