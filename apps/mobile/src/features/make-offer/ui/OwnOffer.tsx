import type { QuickRequest, RequestResponse } from '@qaris/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { OfferTerms, useRequestChange } from '@/entities/request';
import { api } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { ActionBar, Button, Card, Notice, Row, Section } from '@/shared/ui';
import { OfferSheet } from './OfferSheet';

export function OwnOffer({
  request,
  offer,
}: {
  request: QuickRequest;
  offer: RequestResponse;
}): ReactNode {
  const t = useT();
  const [isChanging, setIsChanging] = useState(false);
  const withdraw = useRequestChange(() => api.withdrawOffer({ id: request.id }));
  return (
    <Section title={t('offer.yours')}>
      <Card tone={offer.isAccepted ? 'success' : 'brand'}>
        <OfferTerms offer={offer} />
        {request.status === 'open' && (
          <Row>
            <Button
              flex={1}
              isSmall
              look="danger"
              label={t('offer.withdraw')}
              isBusy={withdraw.isPending}
              onPress={withdraw.mutate}
            />
            <Button
              flex={1}
              isSmall
              look="outlined"
              label={t('offer.change')}
              onPress={() => setIsChanging(true)}
            />
          </Row>
        )}
      </Card>
      {isChanging && (
        <OfferSheet requestId={request.id} offer={offer} onClose={() => setIsChanging(false)} />
      )}
    </Section>
  );
}

export function ProviderActions({
  request,
  offer,
}: {
  request: QuickRequest;
  offer?: RequestResponse;
}): ReactNode {
  const t = useT();
  const [isOffering, setIsOffering] = useState(false);
  if (offer)
    return (
      <ActionBar>
        <Button
          flex={1}
          icon="chatbubble-outline"
          label={t('offer.chat')}
          onPress={() => router.push(`/chat/${offer.conversationId}`)}
        />
      </ActionBar>
    );
  if (request.status !== 'open')
    return <ActionBar notice={<Notice text={t('failure.request_not_open')} />} />;
  return (
    <ActionBar>
      <Button
        flex={1}
        label={t('offer.make')}
        isBusy={request.hasResponded}
        onPress={() => setIsOffering(true)}
      />
      {isOffering && <OfferSheet requestId={request.id} onClose={() => setIsOffering(false)} />}
    </ActionBar>
  );
}
