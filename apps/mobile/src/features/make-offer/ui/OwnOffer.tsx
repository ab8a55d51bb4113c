import type { QuickRequest, RequestResponse } from '@qaris/contract';
import { useState, type ReactNode } from 'react';
import { OfferTerms, useRequestChange } from '@/entities/request';
import { api } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { askToConfirm, Button, Card, Notice, Row, Section } from '@/shared/ui';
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
  const isOpen = request.status === 'open';
  const confirmWithdraw = (): void =>
    askToConfirm({
      icon: 'arrow-undo',
      tone: 'danger',
      title: t('offer.withdrawQuestion'),
      text: t('offer.withdrawHint'),
      confirmLabel: t('offer.withdraw'),
      onConfirm: withdraw.mutate,
    });
  return (
    <Section title={t('offer.yours')} hint={isOpen ? t('offer.awaitingAnswer') : undefined}>
      {!isOpen && !offer.isAccepted && (
        <Notice
          text={t(request.status === 'matched' ? 'offer.notChosen' : 'failure.request_not_open')}
        />
      )}
      <Card tone={offer.isAccepted ? 'success' : undefined}>
        <OfferTerms offer={offer} />
        {isOpen && (
          <Row>
            <Button
              flex={1}
              isSmall
              look="danger"
              label={t('offer.withdraw')}
              isBusy={withdraw.isPending}
              onPress={confirmWithdraw}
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
        <OfferSheet request={request} offer={offer} onClose={() => setIsChanging(false)} />
      )}
    </Section>
  );
}
