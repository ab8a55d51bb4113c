import {
  OFFER_SORTS,
  type OfferSort,
  type QuickRequest,
  type RequestResponse,
  type Trader,
} from '@qaris/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { CallButton, PersonLine } from '@/entities/person';
import { distanceText, OfferTerms, useOffers, useRequestChange } from '@/entities/request';
import { api } from '@/shared/api';
import { factLine, timeAgo, useT } from '@/shared/i18n';
import {
  askToConfirm,
  Awaiting,
  Button,
  Card,
  Choices,
  Column,
  Row,
  Text,
  Touchable,
} from '@/shared/ui';

interface Props {
  request: QuickRequest;
  /** What else the accepted offer's card holds. */
  underAccepted: (provider: Trader) => ReactNode;
}

export function OfferList({ request, underAccepted }: Props): ReactNode {
  const t = useT();
  const [sort, setSort] = useState<OfferSort>('nearest');
  const { result, loadMore } = useOffers(request.id, sort);
  if (request.responseCount === 0) return null;
  return (
    <Column gap="sm">
      <Row spreads wraps>
        <Text role="heading" weight="bold">
          {t('request.offers', { count: request.responseCount })}
        </Text>
        {request.responseCount > 1 && (
          <Choices
            label={t('search.sort')}
            options={OFFER_SORTS}
            nameOf={(option) => t(`offer.${option}`)}
            value={sort}
            onChange={setSort}
          />
        )}
      </Row>
      {result.data?.map((offer) => (
        <OfferCard key={offer.id} offer={offer} canAccept={request.status === 'open'}>
          {offer.isAccepted && underAccepted(offer.responder)}
        </OfferCard>
      )) ?? <Awaiting query={result} />}
      {result.hasNextPage && (
        <Button
          look="link"
          label={t('common.more')}
          isBusy={result.isFetchingNextPage}
          onPress={loadMore}
        />
      )}
    </Column>
  );
}

function OfferCard({
  offer,
  canAccept,
  children,
}: {
  offer: RequestResponse;
  canAccept: boolean;
  children: ReactNode;
}): ReactNode {
  const t = useT();
  const accept = useRequestChange(() =>
    api.acceptOffer({ id: offer.requestId, responseId: offer.id }),
  );
  const ask = (): void =>
    askToConfirm({
      icon: 'checkmark-circle',
      tone: 'success',
      title: t('offer.acceptQuestion', { name: offer.responder.displayName }),
      text: t('offer.acceptHint'),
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
      <OfferTerms offer={offer} />
      <Row>
        <CallButton trader={offer.responder} isSmall />
        <Button
          flex={1}
          isSmall
          look="outlined"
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
            onPress={ask}
          />
        )}
      </Row>
      {children}
    </Card>
  );
}
