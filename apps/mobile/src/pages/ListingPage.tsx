import type { Listing } from '@qaris/contract';
import { CATEGORIES } from '@qaris/market';
import { space } from '@qaris/tokens';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  HiddenNotice,
  ListingFacts,
  ListingPills,
  Price,
  PriceGuide,
  useListing,
} from '@/entities/listing';
import { CallButton, PersonCard } from '@/entities/person';
import { useUserId } from '@/entities/session';
import { BlockAction } from '@/features/block';
import { ChatButton } from '@/features/chat';
import { FollowButton, SaveButton, useCountView } from '@/features/follow';
import { OwnerActions } from '@/features/manage-listing';
import { ReportAction } from '@/features/report';
import { CopyLinkAction, ShareButton } from '@/features/share-listing';
import { cityName, factLine, nameOf, timeAgo, useT } from '@/shared/i18n';
import { goHome } from '@/shared/lib/navigation';
import { useIsNarrowLayout } from '@/shared/theme';
import {
  ActionBar,
  Awaiting,
  Body,
  Column,
  Gallery,
  Icon,
  MoreMenu,
  Notice,
  Row,
  Screen,
  Section,
  Text,
} from '@/shared/ui';

export function ListingPage(): ReactNode {
  const t = useT();
  const query = useListing(useLocalSearchParams<{ id: string }>().id);
  return query.data ? (
    <ListingScreen listing={query.data} />
  ) : (
    <Screen title={t('listing.title')}>
      <Awaiting query={query} />
    </Screen>
  );
}

function ListingScreen({ listing }: { listing: Listing }): ReactNode {
  const t = useT();
  const isOwn = useUserId() === listing.ownerId;
  const { categoryId, dealKind, type, ratePeriod, specs } = listing;
  const title = useIsNarrowLayout() ? t('listing.title') : nameOf(CATEGORIES[categoryId]);
  useCountView(isOwn ? null : listing.categoryId);
  const tools = (
    <>
      <ShareButton listing={listing} />
      {!isOwn && <SaveButton listingId={listing.id} />}
      <MoreMenu>
        <CopyLinkAction listingId={listing.id} />
        {!isOwn && <ReportAction targetType="listing" targetId={listing.id} />}
        {!isOwn && <BlockAction person={listing.seller} onDone={goHome} />}
      </MoreMenu>
    </>
  );
  return (
    <Screen title={title} tools={tools}>
      <Body>
        <View style={{ marginHorizontal: -space.lg, marginTop: -space.lg }}>
          <Gallery
            key={listing.photos.join()}
            urls={listing.photos}
            coverPlaceholder={listing.thumbnailUrl}
          />
        </View>
        {listing.status === 'hidden' && <HiddenNotice listing={listing} />}
        <Column gap="xs">
          <ListingPills listing={listing} />
          <Text role="heading" size="title" isQuoted selectable>
            {listing.title}
          </Text>
          <Price listing={listing} isLarge />
          <Row gap="xs">
            <Icon name="location-outline" size={16} ink="textFaint" />
            <Text size="small" ink="textSoft">
              {factLine(cityName(listing.city), timeAgo(listing.createdAt))}
            </Text>
          </Row>
        </Column>
        <PriceGuide
          like={{ categoryId, dealKind, type, ratePeriod, year: specs.year, exceptId: listing.id }}
          price={listing.priceSar}
        />
        <ListingFacts listing={listing} />
        <Section title={t('listing.seller')}>
          <PersonCard person={listing.seller}>
            <FollowButton sellerId={listing.ownerId} />
          </PersonCard>
        </Section>
        <Notice tone="warning" icon="shield-checkmark-outline" text={t('listing.directDeal')} />
      </Body>
      {isOwn ? (
        <OwnerActions listing={listing} />
      ) : (
        <ActionBar>
          <CallButton trader={listing.seller} />
          <ChatButton listing={listing} />
        </ActionBar>
      )}
    </Screen>
  );
}
