import { Checkbox, FormControl, FormControlLabel, FormGroup, FormHelperText, FormLabel } from '@mui/material';
import type { FieldRule, Option } from '@waste/core';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField, TextField, useField, type FieldProps } from './fields';

/** Several options, held as their values joined by commas. */
function ChoicesField<Values extends FieldValues, Output>(props: FieldProps<Values, Output> & { options: Option[] }) {
  const { field, error, helperText } = useField(props);
  const chosen = String(field.value ?? '')
    .split(',')
    .map((value) => value.trim());
  const toggle = (toggled: string) =>
    field.onChange(
      props.options
        .map(({ value }) => value)
        .filter((value) => chosen.includes(value) !== (value === toggled))
        .join(','),
    );
  return (
    <FormControl component="fieldset" error={error} disabled={props.disabled}>
      <FormLabel component="legend" sx={{ fontSize: 13.5, fontWeight: 600, color: 'text.primary' }}>
        {props.label}
      </FormLabel>
      <FormGroup sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(min(220px, 100%), 1fr))' }}>
        {props.options.map(({ value, label }) => (
          <FormControlLabel
            key={value}
            label={label}
            control={<Checkbox checked={chosen.includes(value)} onChange={() => toggle(value)} />}
            slotProps={{ typography: { variant: 'body2' } }}
          />
        ))}
      </FormGroup>
      {helperText && <FormHelperText>{helperText}</FormHelperText>}
    </FormControl>
  );
}

type Props<Values extends FieldValues, Output> = Omit<FieldProps<Values, Output>, 'label'> & { rule: FieldRule };

/** One field of a regulation profile or of the organisation's own. Its value is always text. */
export function RuleField<Values extends FieldValues, Output>({ rule, ...rest }: Props<Values, Output>) {
  const { t } = useTranslation();
  const props = { ...rest, label: t(rule.label), hint: rest.hint ?? (rule.hint && t(rule.hint)) };
  const options = (rule.options ?? []).map(({ value, label }) => ({ value, label: t(label) }));
  const yesOrNo = [
    { value: 'yes', label: t('Yes') },
    { value: 'no', label: t('No') },
  ];
  switch (rule.input) {
    case 'choices':
      return <ChoicesField {...props} options={options} />;
    case 'choice':
    case 'flag':
      return <SelectField {...props} options={rule.input === 'flag' ? yesOrNo : options} placeholder={t('Not set')} />;
    case 'number':
      return <TextField {...props} slotProps={{ htmlInput: { inputMode: 'numeric' } }} />;
    case 'longText':
      return <TextField {...props} multiline minRows={2} />;
    default:
      return <TextField {...props} />;
  }
}
