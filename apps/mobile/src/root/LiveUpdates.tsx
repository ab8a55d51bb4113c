import type { NotificationType } from '@qaris/contract';
import { useEffect, type ReactNode } from 'react';
import type { SavedSession } from '@/entities/session';
import { useLiveChat } from '@/features/chat';
import { NoticeBanner } from '@/features/notices';
import { apiUrl, queryClient, refresh } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { goLive, useLiveEvent } from '@/shared/realtime';

/** The queries that a notification says are out of date. */
const CHANGED_BY: Partial<Record<NotificationType, string[]>> = {
  new_request: ['requests'],
  return_load: ['requests'],
  offer_accepted: ['person'],
  moderation: ['me', 'listings', 'listing'],
};

/** Holds the account's socket, and applies what it brings. */
export function LiveUpdates({ token, userId }: SavedSession): ReactNode {
  const { openSocket } = useDevice();
  // Asking for the account meets the 401, if that is why the socket was turned away.
  useEffect(() => goLive(openSocket(apiUrl(), token), () => refresh('me')), [openSocket, token]);

  useLiveChat(userId);
  useLiveEvent('connect', () => refresh('me', 'badges', 'notifications', 'requests'));
  useLiveEvent('request:changed', () => refresh('requests', 'conversations'));
  useLiveEvent('notification:new', ({ type }) => refresh(...(CHANGED_BY[type] ?? [])));
  useLiveEvent('block:changed', () => void queryClient.invalidateQueries());
  return <NoticeBanner />;
}
