import type { RequestResponse } from '@qaris/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CallButton, PersonLine } from '@/entities/person';
import { distanceText, OfferTerms, useRequestChange } from '@/entities/request';
import { api } from '@/shared/api';
import { factLine, sar, timeAgo, useT } from '@/shared/i18n';
import { askToConfirm, Button, Card, Row, Touchable } from '@/shared/ui';

interface Props {
  offer: RequestResponse;
  canAccept: boolean;
  badge?: ReactNode;
  children?: ReactNode;
}

export function OfferCard({ offer, canAccept, badge, children }: Props): ReactNode {
  const t = useT();
  const accept = useRequestChange(() =>
    api.acceptOffer({ id: offer.requestId, responseId: offer.id }),
  );
  const confirmAccept = (): void =>
    askToConfirm({
      icon: 'checkmark-circle',
      tone: 'success',
      title: t('offer.acceptQuestion', { name: offer.responder.displayName }),
      text: t('offer.acceptHint', {
        price: offer.priceSar ? sar(offer.priceSar) : t('offer.noPrice'),
      }),
      confirmLabel: t('offer.accept'),
      onConfirm: accept.mutate,
    });
  return (
    <Card tone={offer.isAccepted ? 'success' : undefined}>
      <Touchable role="link" onPress={() => router.push(`/seller/${offer.responderId}`)}>
        <PersonLine
          person={offer.responder}
          detail={factLine(distanceText(offer.distanceKm), timeAgo(offer.createdAt))}
        />
      </Touchable>
      {badge}
      <OfferTerms offer={offer} />
      <Row>
        <CallButton trader={offer.responder} isSmall />
        <Button
          flex={1}
          isSmall
          look={offer.isAccepted ? 'main' : 'outlined'}
          icon="chatbubble-outline"
          label={t('offer.chat')}
          onPress={() => router.push(`/chat/${offer.conversationId}`)}
        />
        {canAccept && (
          <Button
            flex={1}
            isSmall
            label={t('offer.accept')}
            isBusy={accept.isPending}
            onPress={confirmAccept}
          />
        )}
      </Row>
      {children}
    </Card>
  );
}
