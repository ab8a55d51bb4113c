import type { ListingFilters } from '@qaris/contract';
import type { ReactNode } from 'react';
import { ListingLink, useListings } from '@/entities/listing';
import { PagedList, type EmptyStateProps } from '@/shared/ui';

interface Props {
  filters: ListingFilters;
  header: ReactNode;
  empty: EmptyStateProps;
}

export function ListingList({ filters, header, empty }: Props): ReactNode {
  return (
    <PagedList
      query={useListings(filters)}
      header={header}
      empty={empty}
      renderItem={(listing) => <ListingLink listing={listing} />}
    />
  );
}
