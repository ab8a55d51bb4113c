import { DAY, later, riyadhDay } from '@qaris/market';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../device';
import { dayName, useT } from '../i18n';
import { Chip, ChipRow, Field } from '../ui';
import { useField } from './use-field';

export function FormDay({ name, label }: { name: string; label: string }): ReactNode {
  const t = useT();
  const { DatePicker } = useDevice();
  const { value, onChange, error } = useField<string>(name);
  const [now] = useState(() => new Date().toISOString());
  const [isPicking, setIsPicking] = useState(false);
  const today = riyadhDay(now);
  const nearDays = [today, riyadhDay(later(now, DAY))];
  const otherDay = value && !nearDays.includes(value) ? value : null;

  function choose(day: string): void {
    setIsPicking(false);
    onChange(day);
  }

  return (
    <Field label={label} error={error}>
      <ChipRow>
        {nearDays.map((day) => (
          <Chip
            key={day}
            role="radio"
            label={dayName(day)}
            isChosen={day === value}
            onPress={() => choose(day)}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={otherDay ? dayName(otherDay) : t('newRequest.otherDay')}
          isChosen={Boolean(otherDay)}
          onPress={() => setIsPicking(!isPicking)}
        />
      </ChipRow>
      {isPicking && (
        <DatePicker
          label={label}
          day={value ?? today}
          earliest={today}
          onChange={choose}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
