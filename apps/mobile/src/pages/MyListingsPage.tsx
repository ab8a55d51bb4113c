import { OWN_LISTING_STATUSES, type OwnListingStatus } from '@qaris/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ListingLink, useOwnListings } from '@/entities/listing';
import { PostButton } from '@/features/post-listing';
import { useT } from '@/shared/i18n';
import { Choices, PagedList, Screen, type IconName } from '@/shared/ui';

const EMPTY_ICONS: Record<OwnListingStatus, IconName> = {
  active: 'pricetags-outline',
  closed: 'checkmark-done-outline',
  hidden: 'eye-off-outline',
};

export function MyListingsPage(): ReactNode {
  const t = useT();
  const { tab } = useLocalSearchParams();
  const status = OWN_LISTING_STATUSES.find((known) => known === tab) ?? 'active';
  const tabs = (
    <Choices
      label={t('myListings.title')}
      options={OWN_LISTING_STATUSES}
      nameOf={(option) => t(`myListings.${option}`)}
      value={status}
      onChange={(chosen) => router.setParams({ tab: chosen })}
    />
  );
  return (
    <Screen title={t('myListings.title')} pinned={tabs}>
      <PagedList
        key={status}
        query={useOwnListings(status)}
        renderItem={(listing) => <ListingLink listing={listing} />}
        empty={{
          icon: EMPTY_ICONS[status],
          title: t(`myListings.${status}Empty`),
          hint: t(`myListings.${status}Hint`),
        }}
      />
      <PostButton clearsHomeBar />
    </Screen>
  );
}
