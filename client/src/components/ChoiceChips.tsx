import { Pressable, ScrollView, View } from 'react-native';
import { GUTTER, makeStyles, PRESSED, RADIUS, TOUCH } from '../styles/theme';
import type { Choice } from './Segmented';
import { Text } from './Text';

interface Props<Value extends string> {
  /** What a screen reader calls the group. */
  label?: string;
  options: readonly Choice<Value>[];
  /** An array lets several be chosen; `onChange` then names the one that was toggled. */
  value: Value | readonly Value[] | null | undefined;
  onChange: (value: Value) => void;
  /** One line that scrolls to the screen's edges, in place of wrapping. */
  scroll?: boolean;
}

export function ChoiceChips<Value extends string>({ label, options, value, onChange, scroll }: Props<Value>) {
  const styles = useStyles();
  const several = Array.isArray(value);
  const chips = (
    <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={[styles.chips, !scroll && styles.wrap]}>
      {options.map((option) => {
        const chosen = several ? value.includes(option.value) : option.value === value;
        return (
          <Pressable
            key={option.value}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.chip, chosen && styles.chosen, pressed && PRESSED]}
          >
            <Text variant="label" style={chosen ? styles.chosenText : styles.otherText}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.inset}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { marginHorizontal: -GUTTER, flexGrow: 0 },
  inset: { paddingHorizontal: GUTTER },
  chips: { flexDirection: 'row', gap: 8 },
  wrap: { flexWrap: 'wrap' },
  chip: {
    minHeight: TOUCH,
    flexShrink: 1,
    paddingHorizontal: 16,
    paddingVertical: 6,
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.action, borderColor: colors.action },
  chosenText: { color: colors.onAction },
  otherText: { fontWeight: '600' },
}));
