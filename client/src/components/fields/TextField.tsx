import { useState, type ReactNode, type Ref } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, useColors } from '../../styles/theme';
import { IconButton } from '../Button';
import { Icon, type IconName } from '../Icon';
import { FieldFrame, useBinding, useFieldStyles, type Bound, type FrameProps } from './FieldFrame';

export interface TextBoxProps extends FrameProps, Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (text: string) => void;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextBox(props: TextBoxProps) {
  const { label, hint, error, hideLabel, icon, leading, trailing, onChange, secureTextEntry, style, ...input } = props;
  const { t } = useTranslation();
  const field = useFieldStyles();
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error} hideLabel={hideLabel}>
      <View
        style={[field.box, focused && field.focused, !!error && field.wrong, input.editable === false && field.locked]}
      >
        {icon && <Icon name={icon} />}
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.secondText}
          secureTextEntry={secureTextEntry && !revealed}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          {...input}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[field.value, styles.input, input.multiline && styles.multiline, style]}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off' : 'eye'}
            label={revealed ? t('Hide what is typed') : t('Show what is typed')}
            color={colors.secondText}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

export function TextField<Values extends FieldValues, Output>(props: Bound<TextBoxProps, Values, Output>) {
  const { control, name, ...rest } = props;
  const { input, focus } = useBinding({ control, name });
  return <TextBox {...input} {...focus} {...rest} />;
}

const useStyles = makeStyles(() => ({
  // The box's own border shows the focus.
  input: { alignSelf: 'stretch', paddingVertical: 14, paddingHorizontal: 0, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  reveal: { marginRight: -10 },
}));
