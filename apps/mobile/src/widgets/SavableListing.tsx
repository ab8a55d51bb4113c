import type { ListingCard } from '@qaris/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListingLink } from '@/entities/listing';
import { useUserId } from '@/entities/session';
import { SaveButton } from '@/features/follow';

export function SavableListing({ listing }: { listing: ListingCard }): ReactNode {
  const isOwn = useUserId() === listing.ownerId;
  return (
    <ListingLink listing={listing}>
      {!isOwn && (
        <View style={{ position: 'absolute', top: -2, end: 0 }}>
          <SaveButton listingId={listing.id} />
        </View>
      )}
    </ListingLink>
  );
}
