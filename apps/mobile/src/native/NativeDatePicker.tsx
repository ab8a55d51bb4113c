import { riyadhDay } from '@qaris/market';
import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '@/shared/device';
import { currentLanguage } from '@/shared/i18n';

const inRiyadh = (day: string): Date => new Date(`${day}T00:00:00+03:00`);

export function NativeDatePicker({
  day,
  earliest,
  onChange,
  onDismiss,
}: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      // A phone set to Saudi Arabia would otherwise show the Hijri calendar.
      locale={`${currentLanguage()}@calendar=gregorian;numbers=latn`}
      timeZoneName="Asia/Riyadh"
      value={inRiyadh(day)}
      minimumDate={inRiyadh(earliest)}
      onValueChange={(_, date) => onChange(riyadhDay(date.toISOString()))}
      onDismiss={onDismiss}
    />
  );
}
