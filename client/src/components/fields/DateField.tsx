import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../Button';
import { DatePicker, type DatePickerProps } from './DatePicker';
import { FieldFrame, useBinding, useFieldStyles, type Bound, type FrameProps } from './FieldFrame';

interface Props extends FrameProps, DatePickerProps {
  /** For an optional date. */
  clearable?: boolean;
}

export function DateInput({ value, onChange, min, clearable, ...frame }: Props) {
  const { t } = useTranslation();
  const field = useFieldStyles();
  return (
    <FieldFrame {...frame}>
      <View style={[field.box, !!frame.error && field.wrong]}>
        <DatePicker label={frame.label} value={value} onChange={onChange} min={min} />
        {clearable && value !== '' && <IconButton icon="x" label={t('Clear the date')} onPress={() => onChange('')} />}
      </View>
    </FieldFrame>
  );
}

export function DateField<Values extends FieldValues, Output>(props: Bound<Props, Values, Output>) {
  const { control, name, ...rest } = props;
  return <DateInput {...useBinding({ control, name }).input} {...rest} />;
}
