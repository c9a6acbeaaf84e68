import type { Palette } from '@waste/core';
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { FIELD_HEIGHT, makeStyles, PRESSED, RADIUS, TOUCH, useColors } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const looks = (colors: Palette) => ({
  primary: { ground: colors.action, ink: colors.onAction },
  secondary: { ground: colors.tones.done.tint, ink: colors.tones.done.text },
  neutral: { ground: colors.tones.neutral.tint, ink: colors.text },
  danger: { ground: colors.tones.refused.tint, ink: colors.tones.refused.text },
  plain: { ground: 'transparent', ink: colors.action },
});

interface Props {
  label: string;
  onPress: () => unknown;
  kind?: keyof ReturnType<typeof looks>;
  icon?: IconName;
  /** 44 points high in place of 56. */
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, kind = 'primary', icon, small, busy, disabled, style }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const look = looks(colors)[kind];
  const ink = disabled ? colors.secondText : look.ink;
  const backgroundColor = disabled && kind !== 'plain' ? colors.field : look.ground;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, small && styles.small, { backgroundColor }, pressed && PRESSED, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} color={ink} />}
      <Text variant={small ? 'label' : 'strong'} center style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, disabled, color, style }: IconButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.iconButton, pressed && PRESSED, style]}
    >
      <Icon name={icon} size={22} color={disabled ? colors.decoration : (color ?? colors.text)} />
    </Pressable>
  );
}

const useStyles = makeStyles(() => ({
  button: {
    minHeight: FIELD_HEIGHT,
    borderRadius: RADIUS.field,
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  small: { minHeight: TOUCH, borderRadius: RADIUS.small, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
  iconButton: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
