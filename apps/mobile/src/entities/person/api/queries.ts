import type { Person, Rating, Trader } from '@qaris/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, usePagedQuery, type PagedQuery } from '@/shared/api';

export function usePerson(id: string): UseQueryResult<Trader> {
  return useQuery({ queryKey: ['person', id], queryFn: () => api.getPerson({ id }) });
}

export function useBlocked(): PagedQuery<Person> {
  return usePagedQuery(['blocks'], (cursor) => api.listBlocks({ query: { cursor } }));
}

export function useRatings(id: string): PagedQuery<Rating> {
  return usePagedQuery(['person', id, 'ratings'], (cursor) =>
    api.listRatings({ id, query: { cursor } }),
  );
}
