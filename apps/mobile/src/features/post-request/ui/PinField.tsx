import { pinOf, type TypedRequest } from '@qaris/contract';
import { nearestCity, type Point } from '@qaris/market';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { PinPicker } from '@/entities/place';
import { useT } from '@/shared/i18n';
import { Field } from '@/shared/ui';

export function PinField(): ReactNode {
  const t = useT();
  const { setValue, control } = useFormContext<TypedRequest>();
  const [lat, lng, city] = useWatch({ control, name: ['lat', 'lng', 'originCity'] });

  function setPin(pin: Point | null): void {
    setValue('lat', pin?.lat ?? null);
    setValue('lng', pin?.lng ?? null);
    if (pin) setValue('originCity', nearestCity(pin).id, { shouldValidate: true });
  }

  return (
    <Field label={t('place.title')} hint={t('place.privacy')} isOptional>
      <PinPicker pin={pinOf({ lat, lng })} city={city} onChange={setPin} />
    </Field>
  );
}
