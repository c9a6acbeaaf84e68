import { useColors, useIsDark } from '../../styles/theme';
import type { DatePickerProps } from './DatePicker';

export function DatePicker({ label, value, onChange, min }: DatePickerProps) {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={min}
      onChange={(event) => onChange(event.target.value)}
      style={{
        flex: 1,
        width: 0,
        height: 52,
        padding: 0,
        border: 0,
        background: 'none',
        font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
        color: colors.text,
        colorScheme: useIsDark() ? 'dark' : 'light',
      }}
    />
  );
}
