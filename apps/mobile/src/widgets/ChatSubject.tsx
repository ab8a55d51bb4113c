import type { Conversation } from '@qaris/contract';
import { radius, size } from '@qaris/tokens';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Price } from '@/entities/listing';
import { REQUEST_LOOKS, requestLine } from '@/entities/request';
import { Column, Icon, IconDisc, Notice, Pill, Row, Text, Touchable } from '@/shared/ui';

export function subjectLine({ listing, request, requestId }: Conversation): string {
  if (requestId) return request ? requestLine(request) : t('request.gone');
  return listing?.title ?? t('listing.gone');
}

/** What a thread is about, pinned above it. */
export function ChatSubject({ conversation }: { conversation: Conversation }): ReactNode {
  const { listing, request, requestId } = conversation;
  if (request)
    return (
      <Touchable role="link" onPress={() => router.push(`/request/${requestId}`)}>
        <Row gap="md">
          <IconDisc
            name={REQUEST_LOOKS[request.type].icon}
            tone={REQUEST_LOOKS[request.type].tone}
          />
          <Text size="small" weight="semibold" numberOfLines={2} style={{ flex: 1 }}>
            {subjectLine(conversation)}
          </Text>
          <Icon name="chevron-forward" ink="textFaint" />
        </Row>
      </Touchable>
    );
  if (!listing) return <Notice icon="eye-off-outline" text={subjectLine(conversation)} />;
  return (
    <Touchable role="link" onPress={() => router.push(`/listing/${listing.id}`)}>
      <Row gap="md">
        <Image
          source={listing.thumbnailUrl}
          accessibilityLabel=""
          style={{ width: size.field, height: size.field, borderRadius: radius.tile }}
        />
        <Column fills>
          <Text size="small" weight="semibold" numberOfLines={1} isQuoted>
            {listing.title}
          </Text>
          <Price listing={listing} hidesDailyRate />
        </Column>
        {listing.status === 'closed' && (
          <Pill tone="success" label={t(`closedAs.${listing.dealKind}`)} />
        )}
        <Icon name="chevron-forward" ink="textFaint" />
      </Row>
    </Touchable>
  );
}
