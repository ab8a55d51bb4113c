import type { Badges, Notification } from '@qaris/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api, KEPT_OFFLINE, refresh, usePagedQuery, type PagedQuery } from '@/shared/api';

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery(
    ['notifications'],
    (cursor) => api.listNotifications({ query: { cursor } }),
    KEPT_OFFLINE,
  );
}

export function useBadges(userId: string | undefined): Partial<Badges> {
  return (
    useQuery({ queryKey: ['badges'], queryFn: () => api.getBadges(), enabled: Boolean(userId) })
      .data ?? {}
  );
}

/** Marks one notification read, or all of them when given none. */
export function useMarkRead(): (id?: string) => void {
  return useMutation({
    mutationFn: (id: string | void) =>
      id ? api.readNotification({ id }) : api.readAllNotifications(),
    onSuccess: () => refresh('notifications', 'badges'),
  }).mutate;
}
