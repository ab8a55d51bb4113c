import type { Case, CaseCounts, CasesQuery, Page } from '@qaris/contract';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, queryClient } from '@/shared/api';

export interface CaseFilter {
  state: CasesQuery['state'];
  q: string;
}

const listKey = ({ state, q }: CaseFilter): QueryKey => ['cases', 'list', state, q];
const casesIn = ({ pages }: InfiniteData<Page<Case>>): Case[] =>
  pages.flatMap(({ items }) => items);

export function useCaseCounts(): UseQueryResult<CaseCounts> {
  return useQuery({ queryKey: ['cases', 'counts'], queryFn: () => api.countCases() });
}

export function useCases({ state, q }: CaseFilter): UseInfiniteQueryResult<Case[]> {
  return useInfiniteQuery({
    queryKey: listKey({ state, q }),
    queryFn: ({ pageParam: cursor }) => api.listCases({ query: { state, q, cursor } }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: casesIn,
  });
}

/** The list as last loaded, which after a reload is newer than the one that was drawn. */
export function loadedCases(filter: CaseFilter): Case[] {
  const loaded = queryClient.getQueryData<InfiniteData<Page<Case>>>(listKey(filter));
  return loaded ? casesIn(loaded) : [];
}
