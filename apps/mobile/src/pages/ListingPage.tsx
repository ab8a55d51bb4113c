import type { Listing } from '@qaris/contract';
import { CATEGORIES } from '@qaris/market';
import { space } from '@qaris/tokens';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListingFacts, ListingPills, Price, useListing } from '@/entities/listing';
import { PersonLine } from '@/entities/person';
import { useUserId } from '@/entities/session';
import { OwnerActions } from '@/features/manage-listing';
import { cityName, factLine, nameOf, timeAgo, useT } from '@/shared/i18n';
import {
  Awaiting,
  Body,
  Card,
  Column,
  Gallery,
  Icon,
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
  return (
    <Screen title={nameOf(CATEGORIES[listing.categoryId])}>
      <Body>
        <View style={{ marginHorizontal: -space.lg, marginTop: -space.lg }}>
          <Gallery
            key={listing.photos.join()}
            urls={listing.photos}
            coverPlaceholder={listing.thumbnailUrl}
          />
        </View>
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
        <ListingFacts listing={listing} />
        <Section title={t('listing.seller')}>
          <Card>
            <PersonLine person={listing.seller} />
          </Card>
        </Section>
        <Notice tone="warning" icon="shield-checkmark-outline" text={t('listing.directDeal')} />
      </Body>
      {isOwn && <OwnerActions listing={listing} />}
    </Screen>
  );
}
