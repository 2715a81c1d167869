import { useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { usePagedList } from '@/api/paging';
import { PERSISTED_QUERY } from '@/api/queryClient';

import { conversationKeys, findCachedConversation } from './cache';

export function useConversations() {
  return usePagedList({
    queryKey: conversationKeys.list,
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/conversations', { params: { query: { cursor } }, signal })),
    isPersisted: true,
  });
}

export function useUnreadMessageCount(): number {
  const { data } = useQuery({
    queryKey: conversationKeys.unreadCount,
    queryFn: ({ signal }) => unwrapResponse(api.GET('/conversations/unread-count', { signal })),
    ...PERSISTED_QUERY,
  });
  return data?.count ?? 0;
}

export function useConversation(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: conversationKeys.detail(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/conversations/{id}', { params: { path: { id } }, signal })),
    initialData: () => findCachedConversation(queryClient, (cached) => cached.id === id),
    ...PERSISTED_QUERY,
  });
}

/** The conversation with a person: the cached one, so that it opens offline, or the server's. */
export function useConversationWith(profileId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['conversation-with', profileId],
    // The request is idempotent: a pair has one conversation.
    queryFn: async () => {
      const conversation = await unwrapResponse(
        api.POST('/conversations', { body: { profileId } }),
      );
      queryClient.setQueryData(conversationKeys.detail(conversation.id), conversation);
      return conversation;
    },
    initialData: () => findCachedConversation(queryClient, ({ peer }) => peer.id === profileId),
    staleTime: Infinity,
  });
}

/** The items run from newest to oldest. */
export function useMessages(id: string, limit: number) {
  return usePagedList({
    queryKey: conversationKeys.messages(id),
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/conversations/{id}/messages', {
          params: { path: { id }, query: { cursor, limit } },
          signal,
        }),
      ),
    isPersisted: true,
  });
}
