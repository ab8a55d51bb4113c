import { OfferInput, REQUEST_LIMITS, type RequestResponse } from '@qaris/contract';
import { typedAmount } from '@qaris/market';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { durationText, useRequestChange } from '@/entities/request';
import { api, refresh } from '@/shared/api';
import { FormAmount, FormChoice, FormText, useSchemaForm } from '@/shared/form';
import { useT } from '@/shared/i18n';
import { Button, Sheet } from '@/shared/ui';

const ARRIVAL_MINUTES = [15, 30, 60, 120, 240, 480];

interface Props {
  requestId: string;
  offer?: RequestResponse;
  onClose: () => void;
}

export function OfferSheet({ requestId, offer, onClose }: Props): ReactNode {
  const t = useT();
  const form = useSchemaForm(OfferInput, {
    priceSar: typedAmount(offer?.priceSar),
    arrivalMinutes: offer?.arrivalMinutes,
    note: offer?.note,
  });
  const send = useRequestChange(
    (body: OfferInput) => api.makeOffer({ id: requestId, body }),
    ({ conversationId }) => {
      onClose();
      refresh('conversations');
      if (!offer) router.push(`/chat/${conversationId}`);
    },
  );
  const action = (
    <Button
      flex={1}
      label={t(offer ? 'common.save' : 'offer.send')}
      isBusy={send.isPending}
      onPress={() => void form.handleSubmit((terms) => send.mutate(terms))()}
    />
  );
  return (
    <Sheet title={t('offer.yours')} actions={action} onClose={onClose}>
      <FormProvider {...form}>
        <FormAmount name="priceSar" label={t('post.price')} isOptional />
        <FormChoice
          name="arrivalMinutes"
          label={t('offer.arrival')}
          isOptional
          options={ARRIVAL_MINUTES}
          nameOf={durationText}
        />
        <FormText
          name="note"
          label={t('newRequest.transportNote')}
          isOptional
          multiline
          isGrowing
          bounds={{ max: REQUEST_LIMITS.note }}
        />
      </FormProvider>
    </Sheet>
  );
}
