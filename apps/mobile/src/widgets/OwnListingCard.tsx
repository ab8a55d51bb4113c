import type { OwnListing } from '@qaris/contract';
import { space } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { HiddenNotice, ListingLink } from '@/entities/listing';
import { CopyButton } from '@/features/post-listing';
import { useT } from '@/shared/i18n';
import { Column, Pill, Row } from '@/shared/ui';

export function OwnListingCard({ listing }: { listing: OwnListing }): ReactNode {
  const t = useT();
  return (
    <ListingLink listing={listing}>
      {listing.status === 'hidden' ? (
        <Column style={{ padding: space.sm, paddingTop: 0 }}>
          <HiddenNotice listing={listing} />
        </Column>
      ) : (
        <Row spreads wraps style={{ paddingHorizontal: space.sm }}>
          <Row gap="xs">
            <Pill icon="heart" label={t('myListings.saves', { saves: listing.saveCount })} />
            <Pill icon="chatbubble" label={t('myListings.chats', { chats: listing.chatCount })} />
          </Row>
          <CopyButton listingId={listing.id} />
        </Row>
      )}
    </ListingLink>
  );
}
