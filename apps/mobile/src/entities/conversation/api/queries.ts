import type { Conversation, Message } from '@qaris/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, KEPT_OFFLINE, usePagedQuery, type PagedQuery } from '@/shared/api';

export function useConversations(): PagedQuery<Conversation> {
  return usePagedQuery(
    ['conversations'],
    (cursor) => api.listConversations({ query: { cursor } }),
    KEPT_OFFLINE,
  );
}

export function useConversation(id: string): UseQueryResult<Conversation> {
  return useQuery({ queryKey: ['conversation', id], queryFn: () => api.getConversation({ id }) });
}

export function useHistory(id: string): PagedQuery<Message> {
  return usePagedQuery(['messages', id], (cursor) => api.listMessages({ id, query: { cursor } }));
}
