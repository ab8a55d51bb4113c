import { RequestInput } from '@qaris/contract';
import { REQUEST_KINDS, REQUEST_TYPES, riyadhDay, type RequestType } from '@qaris/market';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useWaitingPhotos } from '@/entities/request';
import { asMember, useMe } from '@/entities/session';
import { api, refresh, useIsOnline } from '@/shared/api';
import { showRefusal, useAskBeforeLeaving, useSchemaForm } from '@/shared/form';
import { nameOf, useT } from '@/shared/i18n';
import { newId } from '@/shared/lib/new-id';
import { ActionBar, Body, Button, Choices, Notice, PhotoButton, Screen } from '@/shared/ui';
import { BreakdownFields } from './BreakdownFields';
import { TransportFields } from './TransportFields';

export function RequestForm({ initialType }: { initialType: RequestType }): ReactNode {
  const t = useT();
  const isOnline = useIsOnline();
  // Only the first render's defaults count, so the client id stays the same through every retry.
  const defaults = {
    type: initialType,
    clientId: newId(),
    originCity: useMe().data?.city,
    pickupDate: riyadhDay(new Date().toISOString()),
  };
  const form = useSchemaForm(RequestInput, defaults);
  const [type, note, cargo] = useWatch({ control: form.control, name: ['type', 'note', 'cargo'] });
  const [photoUri, setPhotoUri] = useState<string>();
  const allowLeaving = useAskBeforeLeaving(Boolean(note || cargo || photoUri));

  const post = useMutation({
    mutationFn: (body: RequestInput) => api.postRequest({ body }),
    onSuccess(request) {
      if (request.type !== 'transport') useWaitingPhotos.setState({ [request.id]: photoUri });
      refresh('requests');
      allowLeaving();
      router.replace(`/request/${request.id}`);
    },
    onError: (error) => showRefusal(form, error),
  });
  const send = form.handleSubmit((request) => asMember(() => post.mutate(request)));

  const types = (
    <Choices
      label={t('listing.type')}
      options={REQUEST_TYPES}
      nameOf={(option) => nameOf(REQUEST_KINDS[option])}
      value={type}
      onChange={(chosen) => {
        form.setValue('type', chosen);
        form.clearErrors();
      }}
    />
  );
  return (
    <Screen title={t('newRequest.title')} pinned={types}>
      <FormProvider {...form}>
        <Body>
          {type === 'transport' ? (
            <TransportFields />
          ) : (
            <BreakdownFields
              type={type}
              photo={<PhotoButton uri={photoUri} onChange={setPhotoUri} />}
            />
          )}
        </Body>
      </FormProvider>
      <ActionBar notice={!isOnline && <Notice tone="warning" text={t('post.offline')} />}>
        <Button
          flex={1}
          label={t('newRequest.send')}
          isDisabled={!isOnline}
          isBusy={post.isPending}
          onPress={() => void send()}
        />
      </ActionBar>
    </Screen>
  );
}
