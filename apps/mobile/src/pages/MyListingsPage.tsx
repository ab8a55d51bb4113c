import { OWN_LISTING_STATUSES } from '@qaris/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommissions } from '@/entities/commission';
import { useOwnListings } from '@/entities/listing';
import { DealCard } from '@/features/manage-listing';
import { PostButton } from '@/features/post-listing';
import { useRefetchOnReturn } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { Choices, PagedList, Screen } from '@/shared/ui';
import { OwnListingCard } from '@/widgets/OwnListingCard';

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
      {status === 'closed' ? <Deals /> : <OwnListings key={status} status={status} />}
      <PostButton clearsHomeBar />
    </Screen>
  );
}

function OwnListings({ status }: { status: 'active' | 'hidden' }): ReactNode {
  const t = useT();
  return (
    <PagedList
      query={useOwnListings(status)}
      renderItem={(listing) => <OwnListingCard listing={listing} />}
      empty={{
        icon: status === 'active' ? 'pricetags-outline' : 'eye-off-outline',
        title: t(`myListings.${status}Empty`),
        hint: t(`myListings.${status}Hint`),
      }}
    />
  );
}

/** It lists commissions, so a debt or a receipt stays in sight after its listing is relisted or deleted. */
function Deals(): ReactNode {
  const t = useT();
  useRefetchOnReturn('commissions');
  return (
    <PagedList
      query={useCommissions()}
      renderItem={(commission) => <DealCard commission={commission} />}
      empty={{
        icon: 'checkmark-done-outline',
        title: t('myListings.closedEmpty'),
        hint: t('myListings.closedHint'),
      }}
    />
  );
}
