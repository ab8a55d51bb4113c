import type {
  Category,
  Listing,
  ListingCard,
  ListingFilters,
  OwnListing,
  OwnListingStatus,
} from '@qaris/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, KEPT_OFFLINE, refresh, usePagedQuery, type PagedQuery } from '@/shared/api';

export function useListings(filters: ListingFilters): PagedQuery<ListingCard> {
  const isHomeFeed = Object.keys(filters).length === 0;
  return usePagedQuery(
    ['listings', filters],
    (cursor) => api.searchListings({ query: { ...filters, cursor } }),
    isHomeFeed ? KEPT_OFFLINE : {},
  );
}

export function useOwnListings(status: OwnListingStatus): PagedQuery<OwnListing> {
  return usePagedQuery(
    ['listings', 'own', status],
    (cursor) => api.listOwnListings({ query: { status, cursor } }),
    KEPT_OFFLINE,
  );
}

export function useListing(id: string): UseQueryResult<Listing> {
  return useQuery({ queryKey: ['listing', id], queryFn: () => api.getListing({ id }) });
}

export function useCategories(): UseQueryResult<Category[]> {
  return useQuery({
    queryKey: ['categories'],
    queryFn: async () => (await api.listCategories()).items,
    ...KEPT_OFFLINE,
  });
}

export function refreshListings(): void {
  refresh('listings', 'listing', 'categories', 'commissions');
}
