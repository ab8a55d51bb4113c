import type { ListingCard } from '@qaris/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, Touchable } from '@/shared/ui';
import { ListingRow } from './ListingRow';

/** A card that opens its listing. Its children stand beside the link, so that they can be buttons. */
export function ListingLink({
  listing,
  children,
}: {
  listing: ListingCard;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card style={{ padding: 0, gap: 0 }}>
      <Touchable role="link" onPress={() => router.push(`/listing/${listing.id}`)}>
        <ListingRow listing={listing} />
      </Touchable>
      {children}
    </Card>
  );
}
