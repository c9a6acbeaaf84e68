import { Box, Checkbox, FormControl, FormControlLabel, FormHelperText } from '@mui/material';
import type { Option } from '@waste/core';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Input, type InputProps } from './Input';

export interface FieldProps<Values extends FieldValues, Output = Values> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown under the field until an error takes its place. */
  hint?: ReactNode;
  disabled?: boolean;
}

/** One field of a form, with its error translated. */
export function useField<Values extends FieldValues, Output>({ control, name, hint }: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  return { field, error: fieldState.invalid, helperText: message ? t(message) : hint };
}

/** Takes MUI's props too: `type`, `multiline`, `autoComplete`, `slotProps`. */
export function TextField<Values extends FieldValues, Output>(props: FieldProps<Values, Output> & InputProps) {
  const { control: _control, hint: _hint, ...rest } = props;
  const { field, error, helperText } = useField(props);
  return (
    <Input
      value={field.value ?? ''}
      onChange={field.onChange}
      onBlur={field.onBlur}
      inputRef={field.ref}
      error={error}
      helperText={helperText}
      {...rest}
    />
  );
}

/** The value is `YYYY-MM-DD`, or empty. */
export function DateField<Values extends FieldValues, Output>({
  min,
  ...props
}: FieldProps<Values, Output> & { min?: string }) {
  return <TextField {...props} type="date" slotProps={{ htmlInput: { min, max: '2999-12-31' } }} />;
}

interface SelectProps {
  options: Option[];
  /** The words of the empty option. Without them there is none. */
  placeholder?: string;
}

export function SelectField<Values extends FieldValues, Output>({
  options,
  placeholder,
  ...props
}: FieldProps<Values, Output> & SelectProps & Pick<InputProps, 'sx'>) {
  return (
    <TextField {...props} select>
      {placeholder !== undefined && <option value="">{placeholder}</option>}
      {options.map(({ value, label }) => (
        <option key={value} value={value}>
          {label}
        </option>
      ))}
    </TextField>
  );
}

export function CheckField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { field, error, helperText } = useField(props);
  const box = (
    <Checkbox
      checked={Boolean(field.value)}
      onChange={(_event, checked) => field.onChange(checked)}
      slotProps={{ input: { ref: field.ref } }}
    />
  );
  return (
    <FormControl error={error} disabled={props.disabled}>
      <FormControlLabel label={props.label} control={box} />
      {helperText && <FormHelperText sx={{ mt: 0 }}>{helperText}</FormHelperText>}
    </FormControl>
  );
}

/** Fields side by side where there is room, and stacked where there is not. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <Box sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fit, minmax(min(190px, 100%), 1fr))', gap: 2 }}>
      {children}
    </Box>
  );
}

/** A form whose children are stacked. The rules are ours, so the browser's own checks are off. */
export function Form({ onSubmit, children }: { onSubmit: () => unknown; children: ReactNode }) {
  return (
    <Box
      component="form"
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        // A form in a dialog must not submit the form that opened it.
        event.stopPropagation();
        onSubmit();
      }}
      sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', gap: 2.25 }}
    >
      {children}
    </Box>
  );
}
