import { TripInput } from '@qaris/contract';
import { riyadhDay, SPEC_FIELDS, TEMP_CLASSES } from '@qaris/market';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useRequestChange } from '@/entities/request';
import { useMe } from '@/entities/session';
import { api } from '@/shared/api';
import { FormChoice, FormCity, FormDay, FormNumber, useSchemaForm } from '@/shared/form';
import { useT } from '@/shared/i18n';
import { savedStore } from '@/shared/lib/saved-store';
import { Button, Row, Sheet } from '@/shared/ui';

/** A driver's truck is the same from one trip to the next. */
const useLastTruck = savedStore<Partial<Pick<TripInput, 'tons' | 'tempClass'>>>(
  'last-truck',
  {},
  { isPrivate: true },
);

export function TripSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useT();
  const form = useSchemaForm(TripInput, {
    destination: useMe().data?.city ?? '',
    day: riyadhDay(new Date().toISOString()),
    ...useLastTruck(),
  });
  const post = useRequestChange(
    (body: TripInput) => api.postTrip({ body }),
    ({ id, tons, tempClass }) => {
      useLastTruck.setState({ tons, tempClass });
      onClose();
      router.push(`/trip/${id}`);
    },
  );
  const action = (
    <Button
      flex={1}
      label={t('trip.find')}
      isBusy={post.isPending}
      onPress={() => void form.handleSubmit((trip) => post.mutate(trip))()}
    />
  );
  return (
    <Sheet title={t('trip.add')} actions={action} onClose={onClose}>
      <FormProvider {...form}>
        <Row gap="md" align="flex-start">
          <FormCity fills name="originCity" label={t('request.from')} />
          <FormCity fills name="destination" label={t('request.to')} />
        </Row>
        <FormDay name="day" label={t('trip.day')} />
        <FormChoice
          name="tempClass"
          label={t('trip.tempClass')}
          options={TEMP_CLASSES}
          nameOf={(option) => t(`tempClass.${option}`)}
        />
        <FormNumber name="tons" label={t('trip.tons')} field={SPEC_FIELDS.capacityTons} />
      </FormProvider>
    </Sheet>
  );
}
