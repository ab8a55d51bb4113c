import type { BoardQuery, OfferSort, QuickRequest, RequestResponse } from '@qaris/contract';
import { SECOND } from '@qaris/market';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, KEPT_OFFLINE, queryClient, usePagedQuery, type PagedQuery } from '@/shared/api';

export type RequestList = 'nearby' | 'mine' | 'answered';
export type BoardFilters = Pick<BoardQuery, 'type' | 'city'>;

export function useRequests(list: RequestList, filters: BoardFilters): PagedQuery<QuickRequest> {
  const load = {
    nearby: api.listRequests,
    mine: api.listOwnRequests,
    answered: api.listAnsweredRequests,
  }[list];
  return usePagedQuery(
    ['requests', list, filters],
    (cursor) => load({ query: { ...filters, cursor } }),
    list === 'nearby' ? {} : KEPT_OFFLINE,
  );
}

export function useRequest(id: string, viewerId: string): UseQueryResult<QuickRequest> {
  return useQuery({
    queryKey: ['requests', id],
    queryFn: () => api.getRequest({ id }),
    // The count follows the post by a moment, and its event can outrun this screen.
    refetchInterval: ({ state: { data } }) =>
      data?.ownerId === viewerId && data.notifiedCount === null && SECOND,
    // The pin and the provider's number are needed on roads with no signal.
    ...KEPT_OFFLINE,
  });
}

export function useOffers(id: string, sort: OfferSort = 'nearest'): PagedQuery<RequestResponse> {
  return usePagedQuery(
    ['requests', id, 'offers', sort],
    (cursor) => api.listOffers({ id, query: { sort, cursor } }),
    KEPT_OFFLINE,
  );
}

/** A change to a request or an offer. It stays pending until the screen shows the result. */
export function useRequestChange<Result, Input = void>(
  change: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: change,
    onSuccess,
    onSettled(_, error) {
      const reloaded = queryClient.invalidateQueries({ queryKey: ['requests'] });
      return error ? undefined : reloaded;
    },
  });
}
