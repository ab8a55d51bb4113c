import type { ReactNode } from 'react';
import type { DatePickerProps } from '@/shared/device';

export function DatePicker({ label, day, earliest, onChange }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      min={earliest}
      defaultValue={day}
      onChange={({ target }) => target.value && target.checkValidity() && onChange(target.value)}
      style={{
        font: '16px sans-serif',
        padding: 12,
        borderRadius: 12,
        border: '1px solid #94a3b8',
        colorScheme: 'light dark',
      }}
    />
  );
}
