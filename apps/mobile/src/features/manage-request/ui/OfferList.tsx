import {
  OFFER_SORTS,
  type OfferSort,
  type QuickRequest,
  type RequestResponse,
  type Trader,
} from '@qaris/contract';
import { useState, type ReactNode } from 'react';
import { useOffers } from '@/entities/request';
import { useT } from '@/shared/i18n';
import { Awaiting, Button, Choices, Column, Row, Text } from '@/shared/ui';
import { OfferCard } from './OfferCard';

interface Props {
  request: QuickRequest;
  renderBadge: (provider: Trader) => ReactNode;
  /** What else the accepted offer's card holds. */
  underAccepted: (provider: Trader) => ReactNode;
}

export function OfferList({ request, renderBadge, underAccepted }: Props): ReactNode {
  const t = useT();
  const [sort, setSort] = useState<OfferSort>('nearest');
  const { result, loadMore } = useOffers(request.id, sort);
  if (request.responseCount === 0) return null;

  const isOpen = request.status === 'open';
  const acceptedOffer = result.data?.find((offer) => offer.isAccepted);
  const renderOffer = (offer: RequestResponse): ReactNode => (
    <OfferCard key={offer.id} offer={offer} canAccept={isOpen} badge={renderBadge(offer.responder)}>
      {offer.isAccepted && underAccepted(offer.responder)}
    </OfferCard>
  );
  if (acceptedOffer && request.responseCount === 1) return renderOffer(acceptedOffer);
  return (
    <>
      {acceptedOffer && renderOffer(acceptedOffer)}
      <Column gap="sm">
        <Row spreads wraps>
          <Text role="heading" weight="bold">
            {acceptedOffer
              ? t('offer.others')
              : t('request.offers', { count: request.responseCount })}
          </Text>
          {isOpen && request.responseCount > 1 && (
            <Choices
              label={t('search.sort')}
              options={OFFER_SORTS}
              nameOf={(option) => t(`offer.${option}`)}
              value={sort}
              onChange={setSort}
            />
          )}
        </Row>
        {result.data?.filter((offer) => !offer.isAccepted).map(renderOffer) ?? (
          <Awaiting query={result} />
        )}
        {result.hasNextPage && (
          <Button
            look="link"
            label={t('common.more')}
            isBusy={result.isFetchingNextPage}
            onPress={loadMore}
          />
        )}
      </Column>
    </>
  );
}
