import { InputAdornment, TextField } from '@mui/material';
import type { Option } from '@waste/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FiSearch } from 'react-icons/fi';

/** `useUrlFilters().bind(key)` gives `value` and `onChange`. An empty value means no filter. */
export interface FilterProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export const filterSize = { flex: '1 1 140px', width: 'auto', minWidth: 0, maxWidth: { sm: 240 } };

export function FilterSelect({
  label,
  value,
  onChange,
  options,
  allLabel,
}: FilterProps & { options: Option[]; allLabel?: string }) {
  const { t } = useTranslation();
  return (
    <TextField
      select
      label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      slotProps={{ select: { native: true } }}
      sx={filterSize}
    >
      <option value="">{allLabel ?? t('All')}</option>
      {options.map((option) => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </TextField>
  );
}

/** Typing shows at once, and reaches the filter when it pauses. */
function useDraft({ value, onChange }: FilterProps) {
  const [draft, setDraft] = useState(value);
  const sent = useRef(value);
  useEffect(() => {
    if (value !== sent.current) setDraft((sent.current = value));
  }, [value]);
  const send = useEffectEvent((text: string) => {
    if (text !== sent.current) onChange((sent.current = text));
  });
  useEffect(() => {
    const timer = setTimeout(() => send(draft.trim()), 250);
    return () => clearTimeout(timer);
  }, [draft]);
  return { value: draft, onChange: (event: { target: { value: string } }) => setDraft(event.target.value) };
}

export function FilterSearch(props: FilterProps & { placeholder?: string }) {
  const icon = (
    <InputAdornment position="start" sx={{ mr: -0.5 }}>
      <FiSearch aria-hidden />
    </InputAdornment>
  );
  return (
    <TextField
      type="search"
      label={props.label}
      placeholder={props.placeholder}
      {...useDraft(props)}
      slotProps={{ input: { startAdornment: icon } }}
      sx={{ ...filterSize, flexBasis: 220, maxWidth: { sm: 320 } }}
    />
  );
}

export function FilterDate(props: FilterProps) {
  return (
    <TextField type="date" label={props.label} {...useDraft(props)} sx={{ ...filterSize, maxWidth: { sm: 180 } }} />
  );
}
