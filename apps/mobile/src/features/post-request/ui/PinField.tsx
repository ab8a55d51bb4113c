import { pinOf, type TypedRequest } from '@qaris/contract';
import { nearestCity, type Point } from '@qaris/market';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { PinPicker } from '@/entities/place';
import { cityName, useT } from '@/shared/i18n';
import { Field } from '@/shared/ui';

export function PinField(): ReactNode {
  const t = useT();
  const { setValue, control } = useFormContext<TypedRequest>();
  const [type, lat, lng, city] = useWatch({ control, name: ['type', 'lat', 'lng', 'originCity'] });
  const currentPin = pinOf({ lat, lng });
  // The city defaults to the profile's, which may be far from a breakdown.
  const hint =
    type === 'repair' && !currentPin && city
      ? t('place.cityOnly', { city: cityName(city) })
      : t('place.privacy');

  function setPin(pin: Point | null): void {
    setValue('lat', pin?.lat ?? null);
    setValue('lng', pin?.lng ?? null);
    if (pin) setValue('originCity', nearestCity(pin).id, { shouldValidate: true });
  }

  return (
    <Field label={t('place.title')} hint={hint} isOptional>
      <PinPicker pin={currentPin} city={city} onChange={setPin} />
    </Field>
  );
}
