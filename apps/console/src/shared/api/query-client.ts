import { SECOND } from '@qaris/market';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isFailure } from './failure';
import { useSession } from './session';

const POLL_INTERVAL = 30 * SECOND;
const RETRY_INTERVAL = 5 * SECOND;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: recheckAccess }),
  mutationCache: new MutationCache({ onError: recheckAccess }),
  defaultOptions: {
    queries: {
      // A failure shows at once, and the next poll is its retry.
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      refetchInterval({ state: { error } }) {
        if (isFailure(error, 'not_found')) return false;
        return isUnreachable(error) ? RETRY_INTERVAL : POLL_INTERVAL;
      },
    },
    // A decision fails at once when offline, and is never sent later behind the moderator's back.
    mutations: { networkMode: 'always' },
  },
});

useSession.subscribe(({ token }) => {
  if (!token) queryClient.clear();
});

export function isUnreachable(error: unknown): boolean {
  return isFailure(error, 'offline', 'timeout', 'unavailable');
}

/** Marks a family of queries as out of date, and waits for those on screen to reload. */
export function refresh(family: 'me' | 'cases'): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [family] });
}

/** The role can be taken away while the console is open. */
function recheckAccess(error: Error): void {
  if (isFailure(error, 'forbidden', 'suspended')) void refresh('me');
}
