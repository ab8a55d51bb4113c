import {
  OfferInput,
  REQUEST_LIMITS,
  type QuickRequest,
  type RequestResponse,
} from '@qaris/contract';
import { riyadhDay, typedAmount } from '@qaris/market';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { durationText, useRequestChange } from '@/entities/request';
import { api, refresh } from '@/shared/api';
import { FormAmount, FormChoice, FormText, useSchemaForm } from '@/shared/form';
import { useT } from '@/shared/i18n';
import { Button, Dialog, Sheet } from '@/shared/ui';

const ARRIVAL_MINUTES = [15, 30, 60, 120, 240, 480];

interface Props {
  request: QuickRequest;
  offer?: RequestResponse;
  onClose: () => void;
}

export function OfferSheet({ request, offer, onClose }: Props): ReactNode {
  const t = useT();
  const form = useSchemaForm(OfferInput, {
    priceSar: typedAmount(offer?.priceSar),
    arrivalMinutes: offer?.arrivalMinutes ?? null,
    note: offer?.note ?? '',
  });
  const send = useRequestChange(
    (body: OfferInput) => api.makeOffer({ id: request.id, body }),
    ({ conversationId }) => {
      onClose();
      refresh('conversations');
      if (!offer) router.push(`/chat/${conversationId}`);
    },
  );
  const { isDirty } = form.formState;
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const cancelClose = (): void => setIsConfirmingClose(false);
  // An arrival time counts from now, which means nothing for a pickup on a later day.
  const isImmediate =
    !request.pickupDate || request.pickupDate <= riyadhDay(new Date().toISOString());
  const action = (
    <Button
      flex={1}
      label={t(offer ? 'common.save' : 'offer.send')}
      isBusy={send.isPending}
      onPress={() => void form.handleSubmit((terms) => send.mutate(terms))()}
    />
  );
  return (
    <Sheet
      title={t('offer.yours')}
      actions={action}
      onClose={isDirty ? () => setIsConfirmingClose(true) : onClose}
    >
      <FormProvider {...form}>
        <FormAmount name="priceSar" label={t('post.price')} isOptional />
        {isImmediate && (
          <FormChoice
            name="arrivalMinutes"
            label={t('offer.arrival')}
            isOptional
            options={ARRIVAL_MINUTES}
            nameOf={durationText}
          />
        )}
        <FormText
          name="note"
          label={t('newRequest.transportNote')}
          isOptional
          multiline
          isGrowing
          bounds={{ max: REQUEST_LIMITS.note }}
        />
      </FormProvider>
      {/* Not `askToConfirm`: iOS presents a modal over another only when it is nested in it. */}
      {isConfirmingClose && (
        <Dialog
          icon="create-outline"
          title={t('common.leaveQuestion')}
          text={t('common.leaveHint')}
          onClose={cancelClose}
        >
          <Button flex={1} look="outlined" label={t('common.cancel')} onPress={cancelClose} />
          <Button flex={1} label={t('common.leave')} onPress={onClose} />
        </Dialog>
      )}
    </Sheet>
  );
}
