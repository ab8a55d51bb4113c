import type { Conversation } from '@qaris/contract';
import { useEffect } from 'react';
import { queryClient, refresh } from '@/shared/api';
import { useLiveEvent } from '@/shared/realtime';
import { useLiveMessages, useOutbox } from './chat-state';

/** Keeps every conversation current while an account is signed in, whichever screen is open. */
export function useLiveChat(myId: string): void {
  const outbox = useOutbox();
  useEffect(() => () => useLiveMessages.setState({}, true), []);

  useLiveEvent('connect', () => {
    outbox.resume();
    refresh('conversations', 'conversation');
  });
  useLiveEvent('message:new', (message) => {
    outbox.settle(message);
    refresh('conversations', 'badges');
  });
  useLiveEvent('conversation:changed', ({ conversationId }) => {
    useLiveMessages.setState({ [conversationId]: undefined });
    refresh('conversations', 'conversation', 'messages', 'badges');
  });
  useLiveEvent('conversation:read', ({ conversationId, userId, seq }) => {
    if (userId === myId) return refresh('conversations', 'badges', 'notifications');
    queryClient.setQueryData<Conversation>(
      ['conversation', conversationId],
      (known) => known && { ...known, otherReadSeq: Math.max(known.otherReadSeq, seq) },
    );
  });
}
