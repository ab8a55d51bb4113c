import { DAY } from '@qaris/market';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { isFailure } from './failure';
import { showFailure } from './failure-text';

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // Other failures show in place of the content, or as the offline banner.
      if (isFailure(error, 'timeout')) showFailure(error);
      // What was deleted or hidden must not live on in the cache.
      if (isFailure(error, 'not_found')) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    queries: {
      // If the connection is really gone, the retry waits for it to return.
      retry: (failures, error) => failures < 2 && isFailure(error, 'offline', 'unavailable'),
      refetchOnReconnect: 'always',
    },
    // A change fails at once when offline, and is never sent later behind the user's back.
    mutations: { networkMode: 'always', onError: showFailure },
  },
});

export const OFFLINE_COPY_LIFETIME = 14 * DAY;

/** Options for a query whose last answer is kept on the phone, to show offline and at launch. */
export const KEPT_OFFLINE = { meta: { isKeptOffline: true }, gcTime: OFFLINE_COPY_LIFETIME };

/** Marks these families of queries as out of date, which reloads those on screen. */
export function refresh(...families: string[]): void {
  for (const family of families) {
    const filters = { queryKey: [family] };
    const reload = (): Promise<void> =>
      queryClient.invalidateQueries(filters, { cancelRefetch: false });
    // A load under way may predate the change. It finishes, as on a slow link it must, and one more follows.
    const isLoading = queryClient.isFetching(filters) > 0;
    void reload().then(() => (isLoading ? reload() : undefined));
  }
}
