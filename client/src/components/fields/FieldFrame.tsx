import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RevealContext } from '../../hooks/useRevealErrors';
import { FIELD_HEIGHT, makeStyles, RADIUS } from '../../styles/theme';
import { Text } from '../Text';

export interface FrameProps {
  label: string;
  hint?: string;
  /** In English, as the contracts and the server give it. */
  error?: string;
  /** For a search box or a filter, which only a screen reader needs named. */
  hideLabel?: boolean;
}

/** A label above any input, and its hint or error beneath. */
export function FieldFrame({ label, hint, error, hideLabel, children }: FrameProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const frame = useRef<View>(null);
  const reveal = useContext(RevealContext);
  const isWrong = !!error;
  useEffect(() => {
    if (isWrong && frame.current) reveal?.(frame.current);
  }, [isWrong, reveal]);

  return (
    <View ref={frame} style={styles.frame}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {!!error && (
        <Text role="alert" variant="caption" style={styles.error}>
          {t(error)}
        </Text>
      )}
      {!error && !!hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

export interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** An input's props, with its value and error coming from react-hook-form. */
export type Bound<Props, Values extends FieldValues, Output> = Omit<Props, 'value' | 'onChange' | 'error'> &
  Binding<Values, Output>;

export function useBinding<Values extends FieldValues, Output>({ control, name }: Binding<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, onBlur, onChange } = field;
  const input = { value: String(field.value ?? ''), onChange, error: fieldState.error?.message };
  // With the ref, a refused form moves to its first wrong field.
  return { input, focus: { ref, onBlur } };
}

export const useFieldStyles = makeStyles((colors) => ({
  frame: { gap: 6 },
  error: { color: colors.danger, fontWeight: '600' },
  box: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action },
  wrong: { borderColor: colors.danger },
  locked: { backgroundColor: colors.field },
  value: { flex: 1, minWidth: 0, fontSize: 16, color: colors.text },
  placeholder: { color: colors.secondText },
}));
