import type { Acknowledgement, EventResults, Message } from '@qaris/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useHistory } from '@/entities/conversation';
import { api, useIsInForeground, type PagedQuery } from '@/shared/api';
import { useLive } from '@/shared/realtime';
import { useLiveMessages, usePending } from './chat-state';
import { mergeMessages } from './merge-messages';
import type { Pending } from './outbox';

export type Line = Message | Pending;

/** An open thread's lines, newest first. It catches up after a gap, and reports what has been read. */
export function useThread(
  id: string,
  myId: string,
): { lines: Line[]; history: PagedQuery<Message> } {
  const history = useHistory(id);
  const { data: fetched, refetch } = history.result;
  const live = useLiveMessages((all) => all[id]);
  const { pending } = usePending();
  const { socket, isConnected } = useLive();
  const stored = useMemo(() => mergeMessages(fetched ?? [], live ?? []), [fetched, live]);

  const catchUp = useEffectEvent((joined: Acknowledgement<EventResults['conversation:join']>) => {
    if (joined.ok && joined.lastSeq > (fetched?.[0]?.seq ?? 0)) void refetch();
  });
  const hasHistory = fetched !== undefined;
  useEffect(() => {
    if (isConnected && hasHistory)
      socket?.emit('conversation:join', { conversationId: id }, (joined) => catchUp(joined));
  }, [socket, isConnected, hasHistory, id]);

  const isOnTop = useIsFocused();
  const isBeingRead = useIsInForeground() && isOnTop && hasHistory;
  const seq = stored.find(({ senderId }) => senderId !== myId)?.seq;
  useEffect(() => {
    // A mark that is lost is sent again on reconnecting.
    if (isBeingRead && isConnected && seq)
      api.markRead({ id, body: { seq } }).catch(() => undefined);
  }, [isBeingRead, isConnected, id, seq]);

  const lines = useMemo(() => {
    const unsent = pending.filter(
      (one) =>
        one.conversationId === id && !stored.some(({ clientId }) => clientId === one.clientId),
    );
    return [...unsent.reverse(), ...stored];
  }, [pending, stored, id]);
  return { lines, history };
}
