import type { ReactNode } from 'react';
import type { DateInputProps, DatePicker } from '@/ports/datePicker';

function BrowserInput({ mode, label, value, scheme, ink, onChange }: DateInputProps): ReactNode {
  return (
    <input
      className="date-input"
      type={mode}
      aria-label={label}
      value={value}
      autoFocus
      onChange={(event) => onChange(event.target.value)}
      style={{ color: ink, colorScheme: scheme }}
    />
  );
}

export const datePicker: DatePicker = { Input: BrowserInput };
