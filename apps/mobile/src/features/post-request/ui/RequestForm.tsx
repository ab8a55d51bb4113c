import { REQUEST_KINDS, REQUEST_TYPES, type RequestType } from '@qaris/market';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { asMember } from '@/entities/session';
import { useIsOnline } from '@/shared/api';
import { nameOf, useT } from '@/shared/i18n';
import { ActionBar, Body, Button, Choices, Notice, PhotoButton, Screen } from '@/shared/ui';
import { usePostRequest } from '../api/use-post-request';
import { updateRequestDraft, useRequestDraft } from '../model/request-drafts';
import { useRequestForm } from '../model/use-request-form';
import { BreakdownFields } from './BreakdownFields';
import { TransportFields } from './TransportFields';

interface Props {
  initialType: RequestType;
  onReset: () => void;
}

export function RequestForm({ initialType, onReset }: Props): ReactNode {
  const t = useT();
  const isOnline = useIsOnline();
  const draft = useRequestDraft(initialType);
  const form = useRequestForm(initialType);
  const type = useWatch({ control: form.control, name: 'type' });
  const post = usePostRequest(initialType, form);
  const send = form.handleSubmit((request) => asMember(() => post.mutate(request)));

  function renderNotice(): ReactNode {
    if (!isOnline) return <Notice tone="warning" text={t('newRequest.offline')} />;
    return (
      draft?.isUnconfirmed &&
      !post.isPending && <Notice tone="warning" text={t('newRequest.unconfirmed')} />
    );
  }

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
    <Screen
      title={t('newRequest.title')}
      tools={
        draft && (
          <Button
            look="link"
            label={t('post.startOver')}
            isDisabled={post.isPending}
            onPress={onReset}
          />
        )
      }
      pinned={types}
    >
      <FormProvider {...form}>
        <Body>
          {type === 'transport' ? (
            <TransportFields />
          ) : (
            <BreakdownFields
              type={type}
              photo={
                <PhotoButton
                  uri={draft?.photoUri}
                  onChange={(photoUri) => updateRequestDraft(initialType, { photoUri })}
                />
              }
            />
          )}
        </Body>
      </FormProvider>
      <ActionBar notice={renderNotice()}>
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
