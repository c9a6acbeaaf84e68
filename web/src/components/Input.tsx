import {
  FormControl,
  FormHelperText,
  InputLabel,
  NativeSelect,
  OutlinedInput,
  type OutlinedInputProps,
} from '@mui/material';
import { useId, type ReactNode } from 'react';

export interface InputProps extends Omit<OutlinedInputProps, 'slotProps' | 'label'> {
  helperText?: ReactNode;
  /** Draws the browser's own list of the `option` children. */
  select?: boolean;
  children?: ReactNode;
  slotProps?: { input?: OutlinedInputProps; htmlInput?: OutlinedInputProps['inputProps'] };
}

/** As MUI's TextField, which would bring its menus and modals into the first load. */
export function Input({
  label,
  helperText,
  select,
  children,
  slotProps,
  error,
  disabled,
  sx,
  ...input
}: InputProps & { label: string }) {
  const id = useId();
  const helperId = helperText ? `${id}-helper` : undefined;
  const box = (
    <OutlinedInput
      id={id}
      aria-describedby={helperId}
      inputProps={slotProps?.htmlInput}
      {...slotProps?.input}
      {...input}
    />
  );
  return (
    <FormControl fullWidth error={error} disabled={disabled} sx={sx}>
      <InputLabel htmlFor={id}>{label}</InputLabel>
      {select ? <NativeSelect input={box}>{children}</NativeSelect> : box}
      {helperText && <FormHelperText id={helperId}>{helperText}</FormHelperText>}
    </FormControl>
  );
}
