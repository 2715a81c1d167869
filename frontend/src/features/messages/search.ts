import { useMemo } from 'react';

import { api, unwrapResponse } from '@/api/client';
import { usePagedList } from '@/api/paging';
import type { Schemas } from '@/api/types';
import { useIsOffline } from '@/api/useIsOffline';
import type { ListSource } from '@/components/listSource';
import { normalizeText } from '@/lib/text';

import { conversationKeys, type Conversation } from './cache';

export type SearchResult = Conversation | Schemas['MessageMatch'];

export function isConversation(result: SearchResult): result is Conversation {
  return 'lastMessage' in result;
}

function matchesName({ peer }: Conversation, query: string): boolean {
  const name = normalizeText(peer.name);
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => name.includes(word));
}

/** Finds conversations by name, then messages by text. Offline it finds `savedConversations`. */
export function useConversationSearch(
  query: string,
  savedConversations: readonly Conversation[],
): ListSource<SearchResult> {
  const isOffline = useIsOffline();
  const options = { enabled: query !== '' && !isOffline, keepsPreviousItems: true };
  const conversations = usePagedList({
    queryKey: [...conversationKeys.list, query],
    fetchPage: ({ signal }) =>
      unwrapResponse(api.GET('/conversations', { params: { query: { query } }, signal })),
    ...options,
  });
  const matches = usePagedList({
    queryKey: ['message-search', query],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/messages', { params: { query: { query, cursor } }, signal })),
    ...options,
  });
  const items = useMemo(
    () => [...conversations.items, ...matches.items],
    [conversations.items, matches.items],
  );

  if (isOffline) {
    return { items: savedConversations.filter((saved) => matchesName(saved, query)) };
  }
  return {
    ...matches,
    items,
    isPending: conversations.isPending || matches.isPending,
    error: conversations.error ?? matches.error,
    refetch: () => Promise.all([conversations.refetch(), matches.refetch()]),
  };
}
