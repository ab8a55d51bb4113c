import { DAY, later, riyadhDay } from '@qaris/market';
import { useState, type ReactNode } from 'react';
import { useDevice } from '@/shared/device';
import { useField } from '@/shared/form';
import { dayName, useT } from '@/shared/i18n';
import { Chip, ChipRow, Field } from '@/shared/ui';

export function PickupDateField(): ReactNode {
  const t = useT();
  const { DatePicker } = useDevice();
  const { value, onChange, error } = useField<string>('pickupDate');
  const [now] = useState(() => new Date().toISOString());
  const [isPicking, setIsPicking] = useState(false);
  const today = riyadhDay(now);
  const nearDays = [today, riyadhDay(later(now, DAY))];
  const otherDay = value && !nearDays.includes(value) ? value : null;
  const label = t('request.pickupDate');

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
