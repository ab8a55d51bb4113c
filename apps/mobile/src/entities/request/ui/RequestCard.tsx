import type { QuickRequest } from '@qaris/contract';
import { space } from '@qaris/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { cityName, dayName, factLine, measure, timeAgo, useT } from '@/shared/i18n';
import { Card, Column, Icon, RouteLine, Row, Text } from '@/shared/ui';
import { distanceText, getOfferOutcomeText } from '../model/wording';
import { RequestPills } from './RequestPills';

export function RequestCard({
  request,
  isOwn,
  children,
}: {
  request: QuickRequest;
  isOwn: boolean;
  children?: ReactNode;
}): ReactNode {
  const t = useT();
  const { originCity, destination, pickupDate, tons, cargo, note, distanceKm, responseCount } =
    request;
  const needsAnswer = isOwn && request.status === 'open' && responseCount > 0;
  const isActiveJob = request.isOwnOfferAccepted && request.status === 'matched';
  return (
    <Card
      tone={needsAnswer ? 'brand' : isActiveJob ? 'success' : undefined}
      style={{ gap: space.sm }}
      onPress={() => router.push(`/request/${request.id}`)}
    >
      <RequestPills request={request} />
      {destination ? (
        <RouteLine stops={[cityName(originCity), cityName(destination)]} />
      ) : (
        <Text weight="semibold" numberOfLines={2} isQuoted>
          {note}
        </Text>
      )}
      <Text size="small" ink="textSoft">
        {factLine(
          pickupDate ? dayName(pickupDate) : cityName(originCity),
          tons !== null && measure(tons, 'tons'),
          !isOwn && distanceKm ? distanceText(distanceKm) : null,
          cargo,
        )}
      </Text>
      {children}
      <Row>
        <Column fills>
          <Text size="caption" ink="textFaint">
            {timeAgo(request.createdAt)}
          </Text>
        </Column>
        <Text size="small" weight="semibold" ink="brand">
          {request.hasResponded
            ? getOfferOutcomeText(request)
            : t('request.offers', { count: responseCount })}
        </Text>
        <Icon name="chevron-forward" size={16} ink="brand" />
      </Row>
    </Card>
  );
}
