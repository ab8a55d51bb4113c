import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { firstPages } from './paged-query';
import { OFFLINE_COPY_LIFETIME, queryClient } from './query-client';

const KEPT_PAGES = 5;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'qaris.offline-copy',
  throttleTime: 300,
});

const dehydrateOptions = {
  shouldDehydrateQuery: ({ meta, state }: Query): boolean =>
    meta?.isKeptOffline === true && state.data !== undefined,
  shouldDehydrateMutation: (): boolean => false,
  serializeData: (data: object): object =>
    'pages' in data ? firstPages(data as InfiniteData<unknown>, KEPT_PAGES) : data,
};

let stopSaving: (() => void) | undefined;

/** At launch. A copy saved under another label, such as another account's, is thrown away unread. */
export async function openOfflineCopy(label: string): Promise<void> {
  // A copy that cannot be read is removed by the library, and the app starts without it.
  await persistQueryClientRestore({
    queryClient,
    persister,
    buster: label,
    maxAge: OFFLINE_COPY_LIFETIME,
    hydrateOptions: { defaultOptions: { queries: { gcTime: OFFLINE_COPY_LIFETIME } } },
  }).catch(() => undefined);
  void queryClient.invalidateQueries();
  saveUnder(label);
}

/** When the account changes: forgets every answer, in memory and on disk, and loads the screen again. */
export function replaceOfflineCopy(label: string): void {
  stopSaving?.();
  queryClient
    .getQueryCache()
    .getAll()
    .forEach((query) => {
      void query.cancel({ silent: true });
      // Not `reset`, which would bring back what a restored query was created with.
      query.setState({
        data: undefined,
        dataUpdatedAt: 0,
        error: null,
        status: 'pending',
        fetchStatus: 'idle',
      });
    });
  void persistQueryClientSave({ queryClient, persister, buster: label, dehydrateOptions });
  saveUnder(label);
  // After the screens have redrawn, when those that need an account have let go of their queries.
  setTimeout(() => void queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false }));
}

function saveUnder(label: string): void {
  stopSaving?.();
  stopSaving = persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: label,
    dehydrateOptions,
  });
}
