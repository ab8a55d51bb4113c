import type { ListingFilters } from '@qaris/contract';
import type { ReactNode } from 'react';
import { useListings } from '@/entities/listing';
import { PagedList, type EmptyStateProps } from '@/shared/ui';
import { SavableListing } from './SavableListing';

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
      renderItem={(listing) => <SavableListing listing={listing} />}
    />
  );
}
