import { pinOf, type QuickRequest } from '@qaris/contract';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { openInMapApp, PinViewer } from '@/entities/place';
import {
  distanceText,
  RequestFacts,
  requestLine,
  RequestPills,
  useOffers,
  useRequest,
} from '@/entities/request';
import { useMember } from '@/entities/session';
import { BlockAction } from '@/features/block';
import { OwnOffer, ProviderActions } from '@/features/make-offer';
import { LatePhoto, OfferList, OwnerStatus, RequestActions } from '@/features/manage-request';
import { RateButton } from '@/features/rate';
import { ReportAction } from '@/features/report';
import { FittingTrucks, ReturnTripBadge } from '@/features/trips';
import { useDevice } from '@/shared/device';
import { factLine, timeAgo, useT } from '@/shared/i18n';
import { goBack } from '@/shared/lib/navigation';
import { Awaiting, Body, Column, Headline, MoreMenu, Notice, Screen, Section } from '@/shared/ui';
import { TraderCard } from '@/widgets/TraderCard';

export function RequestPage(): ReactNode {
  const t = useT();
  const me = useMember();
  const query = useRequest(useLocalSearchParams<{ id: string }>().id, me.id);
  const request = query.data;
  if (!request)
    return (
      <Screen title={t('request.title')}>
        <Awaiting query={query} />
      </Screen>
    );
  return request.ownerId === me.id ? (
    <OwnerView request={request} />
  ) : (
    <ProviderView request={request} />
  );
}

function OwnerView({ request }: { request: QuickRequest }): ReactNode {
  const t = useT();
  const pin = pinOf(request);
  const takesPhoto =
    request.type !== 'transport' &&
    !request.photoUrl &&
    ['open', 'matched'].includes(request.status);
  const isTransport = request.type === 'transport';
  const body = useRef<ScrollView>(null);
  // A status change rewrites the headline and moves the accepted offer to the top.
  useEffect(() => {
    body.current?.scrollTo({ y: 0 });
  }, [request.status]);
  return (
    <Screen title={requestLine(request)}>
      <Body ref={body}>
        <Column gap="sm">
          <RequestPills request={request} />
          <OwnerStatus request={request} />
        </Column>
        <OfferList
          request={request}
          renderBadge={({ id }) =>
            isTransport && <ReturnTripBadge requestId={request.id} driverId={id} />
          }
          underAccepted={(provider) => <RateButton trader={provider} />}
        />
        {isTransport && <FittingTrucks requestId={request.id} />}
        <Section title={t('ownRequest.summary')}>
          <Column gap="lg">
            <RequestFacts request={request}>
              {pin && <PinViewer pin={pin} isExact />}
              {takesPhoto && <LatePhoto requestId={request.id} />}
            </RequestFacts>
          </Column>
        </Section>
        <Notice text={t('request.directDeal')} />
      </Body>
      <RequestActions request={request} />
    </Screen>
  );
}

function ProviderView({ request }: { request: QuickRequest }): ReactNode {
  const t = useT();
  const device = useDevice();
  const pin = pinOf(request);
  const offer = useOffers(request.id).result.data?.[0];
  const ownerCard = <TraderCard person={request.owner} />;
  const tools = (
    <MoreMenu>
      <ReportAction targetType="request" targetId={request.id} />
      <BlockAction person={request.owner} onDone={goBack} />
    </MoreMenu>
  );
  return (
    <Screen title={t('request.title')} tools={tools}>
      <Body>
        <Column gap="sm">
          <RequestPills request={request} />
          <Headline
            title={offer?.isAccepted ? t('offer.youWon') : requestLine(request)}
            hint={factLine(
              request.distanceKm !== null && distanceText(request.distanceKm),
              timeAgo(request.createdAt),
            )}
          />
        </Column>
        {offer && <OwnOffer request={request} offer={offer} />}
        {offer?.isAccepted && ownerCard}
        <RequestFacts request={request}>
          {pin && <PinViewer pin={pin} isExact={request.isPinExact} />}
        </RequestFacts>
        {!offer?.isAccepted && ownerCard}
        <Notice text={t('request.directDeal')} />
      </Body>
      <ProviderActions
        request={request}
        offer={offer}
        onNavigate={pin && request.isPinExact ? () => openInMapApp(device, pin) : undefined}
      />
    </Screen>
  );
}
