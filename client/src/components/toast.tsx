import { palettes } from '@waste/core';
import type { Outcome } from '@waste/frontend';
import { t } from 'i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { GUTTER, makeStyles, RADIUS, TOUCH } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

// A toast is dark in both schemes, to stand clear of the cards under it.
const { tones, text, border, field } = palettes.dark;
/** Leaves the count of unsent items in view, since a save often changes it. */
const BELOW_BANNER = TOUCH + 8;
const LOOKS = {
  success: { icon: 'check-circle', color: tones.done.text, visibilityTime: 3000 },
  info: { icon: 'info', color: tones.underWay.text, visibilityTime: 5000 },
  error: { icon: 'alert-circle', color: tones.refused.text, visibilityTime: 6000 },
} as const;
type Kind = keyof typeof LOOKS;

const show = (type: Kind) => (message: string) => {
  Toast.show({ type, text1: message, visibilityTime: LOOKS[type].visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
};

export const toast = {
  success: show('success'),
  info: show('info'),
  error: show('error'),
  /** Says that a write was saved, or that it waits in the outbox. Returns false if it did neither. */
  outcome(outcome: Outcome<unknown> | undefined, saved: string): boolean {
    if (outcome?.status === 'saved') toast.success(saved);
    if (outcome?.status === 'queued')
      toast.info(t('Saved on this phone. It will be sent when the server can be reached.'));
    return outcome !== undefined && outcome.status !== 'failed';
  },
};

function Message({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  const styles = useStyles();
  const { icon, color } = LOOKS[type as Kind];
  if (!isVisible) return null;
  return (
    <View role="status" style={styles.toast}>
      <Icon name={icon} color={color} />
      <Text variant="label" style={styles.text}>
        {text1}
      </Text>
    </View>
  );
}

const draw = (params: ToastConfigParams<unknown>) => <Message {...params} />;
const config = { success: draw, info: draw, error: draw };

export function Toasts() {
  const styles = useStyles();
  // Taps pass through, so a toast never stands between a thumb and the button under it.
  return (
    <View style={styles.layer}>
      <Toast config={config} swipeable={false} topOffset={useSafeAreaInsets().top + BELOW_BANNER} />
    </View>
  );
}

const useStyles = makeStyles(() => ({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  toast: {
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: 440,
    marginHorizontal: GUTTER,
    paddingHorizontal: 16,
    paddingVertical: 13,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: field,
  },
  text: { flexShrink: 1, color: text },
}));
