import type { Tone } from '@waste/core';
import { useFormat, type Failure } from '@waste/frontend';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, RADIUS, useColors } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  waiting: 'alert-triangle',
  underWay: 'info',
  done: 'check-circle',
  refused: 'alert-circle',
  neutral: 'info',
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Buttons or further lines, under the message. */
  children?: ReactNode;
}

/** A tinted box for a warning, a refusal or a hint. */
export function Notice({ tone = 'waiting', icon = ICONS[tone], title, message, children }: Props) {
  const styles = useStyles();
  const { tint, text } = useColors().tones[tone];
  return (
    <View role={tone === 'refused' ? 'alert' : undefined} style={[styles.notice, { backgroundColor: tint }]}>
      <View style={styles.icon}>
        <Icon name={icon} color={text} />
      </View>
      <View style={styles.words}>
        {!!title && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text variant="second" tone={tone}>
            {message}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

/** Why a save failed. Draws nothing without a failure. */
export function FailureNotice({ failure, children }: { failure: Failure | null | undefined; children?: ReactNode }) {
  const format = useFormat();
  if (!failure) return null;
  return (
    <Notice tone="refused" message={format.failure(failure)}>
      {children}
    </Notice>
  );
}

const useStyles = makeStyles(() => ({
  notice: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: RADIUS.field },
  icon: { paddingTop: 1 },
  words: { flex: 1, gap: 6 },
}));
