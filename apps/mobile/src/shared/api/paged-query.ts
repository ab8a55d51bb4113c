import type { Page } from '@qaris/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { queryClient, type KEPT_OFFLINE } from './query-client';

export interface PagedQuery<Item> {
  result: UseInfiniteQueryResult<Item[]>;
  /** Loads the first page afresh, without reloading every page that was scrolled through. */
  restart: () => Promise<unknown>;
  loadMore: () => void;
}

function allItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

export function firstPages<Data>(data: InfiniteData<Data>, count: number): InfiniteData<Data> {
  return { pages: data.pages.slice(0, count), pageParams: data.pageParams.slice(0, count) };
}

/** A list that follows the server's cursors. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  loadPage: (cursor?: string) => Promise<Page<Item>>,
  options: Partial<typeof KEPT_OFFLINE> & { enabled?: boolean; staleTime?: number } = {},
): PagedQuery<Item> {
  const result = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: allItems<Item>,
    ...options,
  });

  // The end can be reached during a reload. The wish is kept, since a list reports it only once.
  const wantsMore = useRef(false);
  const { hasNextPage, isFetching, fetchNextPage } = result;
  const loadIfWanted = useCallback(() => {
    if (!wantsMore.current || isFetching) return;
    wantsMore.current = false;
    if (hasNextPage) void fetchNextPage();
  }, [hasNextPage, isFetching, fetchNextPage]);
  useEffect(loadIfWanted, [loadIfWanted]);

  return {
    result,
    loadMore() {
      wantsMore.current = hasNextPage && !result.isFetchingNextPage;
      loadIfWanted();
    },
    restart() {
      queryClient.setQueryData<InfiniteData<Page<Item>>>(
        queryKey,
        (data) => data && firstPages(data, 1),
      );
      return result.refetch({ throwOnError: true });
    },
  };
}
