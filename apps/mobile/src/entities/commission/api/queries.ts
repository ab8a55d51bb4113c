import type { Commission } from '@qaris/contract';
import { SECOND } from '@qaris/market';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, isFailure, KEPT_OFFLINE, usePagedQuery, type PagedQuery } from '@/shared/api';

export function useCommissions(): PagedQuery<Commission> {
  return usePagedQuery(
    ['commissions'],
    (cursor) => api.listCommissions({ query: { cursor } }),
    KEPT_OFFLINE,
  );
}

/** One commission, with the server asking the gateway about it for as long as a payment is pending. */
export function useCommission(id: string): UseQueryResult<Commission> {
  return useQuery({
    queryKey: ['commissions', id],
    queryFn: () =>
      api.checkCommission({ id }).catch((error: unknown) => {
        if (isFailure(error, 'gateway_failed', 'not_offered')) return api.getCommission({ id });
        throw error;
      }),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && 3 * SECOND,
  });
}
