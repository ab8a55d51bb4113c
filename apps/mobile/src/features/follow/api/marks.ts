import type { Favorite, Marks, Person } from '@qaris/contract';
import { MINUTE } from '@qaris/market';
import { useMutation, useQuery } from '@tanstack/react-query';
import { asMember, useUserId } from '@/entities/session';
import {
  api,
  KEPT_OFFLINE,
  queryClient,
  refresh,
  showFailure,
  usePagedQuery,
  type PagedQuery,
} from '@/shared/api';

const SEND: Record<keyof Marks, (id: string, isOn: boolean) => Promise<void>> = {
  favorites: (listingId, isOn) => (isOn ? api.saveListing : api.unsaveListing)({ listingId }),
  follows: (userId, isOn) => (isOn ? api.follow : api.unfollow)({ userId }),
};

interface Change {
  id: string;
  isOn: boolean;
}

function show(kind: keyof Marks, { id, isOn }: Change): void {
  queryClient.setQueryData<Marks>(['marks'], (marks = { favorites: [], follows: [] }) => ({
    ...marks,
    [kind]: [...marks[kind].filter((other) => other !== id), ...(isOn ? [id] : [])],
  }));
}

/** Whether a listing is saved or a seller followed, and a toggle that shows at once and rolls back on failure. */
export function useMark(kind: keyof Marks, id: string): [isOn: boolean, toggle: () => void] {
  const { data: isOn = false } = useQuery({
    queryKey: ['marks'],
    queryFn: () => api.getMarks(),
    select: (marks) => marks[kind].includes(id),
    enabled: Boolean(useUserId()),
    staleTime: 5 * MINUTE,
    ...KEPT_OFFLINE,
  });
  const { mutate } = useMutation({
    mutationKey: ['mark'],
    // Quick taps reach the server in the order they were made.
    scope: { id: 'marks' },
    mutationFn: (change: Change) => SEND[kind](change.id, change.isOn),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: ['marks'] });
      show(kind, change);
    },
    onError(error, change) {
      show(kind, { ...change, isOn: !change.isOn });
      showFailure(error);
    },
    onSettled() {
      if (queryClient.isMutating({ mutationKey: ['mark'] }) === 1) refresh('marks');
    },
  });
  return [isOn, () => asMember(() => mutate({ id, isOn: !isOn }))];
}

export function useFavorites(): PagedQuery<Favorite> {
  return usePagedQuery(
    ['marks', 'favorites'],
    (cursor) => api.listFavorites({ query: { cursor } }),
    KEPT_OFFLINE,
  );
}

export function useFollows(): PagedQuery<Person> {
  return usePagedQuery(['marks', 'follows'], (cursor) => api.listFollows({ query: { cursor } }));
}
