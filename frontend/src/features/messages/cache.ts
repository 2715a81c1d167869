import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { updatePagedItems, type PagedData } from '@/api/paging';
import type { Schemas } from '@/api/types';

export type Conversation = Schemas['Conversation'];
export type Message = Schemas['Message'];

export const conversationKeys = {
  all: ['conversations'],
  list: ['conversations', 'list'],
  unreadCount: ['conversations', 'unread-count'],
  details: ['conversations', 'detail'],
  detail: (id: string) => ['conversations', 'detail', id],
  messages: (id: string) => ['conversations', 'messages', id],
} as const;

/** Discards a request in flight, whose response may predate the change, and loads again. */
export async function reloadQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function findCachedConversation(
  queryClient: QueryClient,
  isMatch: (conversation: Conversation) => boolean,
): Conversation | undefined {
  const listed = queryClient.getQueryData<PagedData<Conversation>>(conversationKeys.list);
  const opened = queryClient.getQueriesData<Conversation>({ queryKey: conversationKeys.details });
  return [
    ...(listed?.pages.flatMap((page) => page.items) ?? []),
    ...opened.flatMap(([, conversation]) => conversation ?? []),
  ].find(isMatch);
}

/** The newest of `messages` (newest first) that has no missing message before it. */
export function getLastContiguousSequence(messages: readonly Message[]): number {
  const oldestSequence = messages.at(-1)?.sequence ?? 0;
  const lastContiguous = messages.find(
    ({ sequence }, index) => sequence === oldestSequence + messages.length - 1 - index,
  );
  return lastContiguous?.sequence ?? 0;
}

function insertMessage(messages: Message[], message: Message): Message[] {
  return [message, ...messages].sort((first, second) => second.sequence - first.sequence);
}

/** Shows `message` in its cached thread, and reloads the thread if an earlier one may be missing. */
export function addMessageToThread(queryClient: QueryClient, message: Message): void {
  const queryKey = conversationKeys.messages(message.conversationId);
  const firstPage = queryClient.getQueryData<PagedData<Message>>(queryKey)?.pages[0];
  const messages = firstPage?.items ?? [];
  const lastSequence = getLastContiguousSequence(messages);
  if (message.sequence <= lastSequence || messages.some(({ id }) => id === message.id)) {
    return;
  }
  updatePagedItems<Message>(queryClient, queryKey, (items, pageIndex) =>
    pageIndex === 0 ? insertMessage(items, message) : items,
  );
  if (!firstPage || message.sequence > lastSequence + 1 || queryClient.isFetching({ queryKey })) {
    void reloadQueries(queryClient, queryKey);
  }
}

export function applyReadPosition(
  queryClient: QueryClient,
  { conversationId, profileId, readSequence }: Schemas['ReadPosition'],
): void {
  const queryKey = conversationKeys.detail(conversationId);
  queryClient.setQueryData<Conversation>(queryKey, (conversation) => {
    const field = conversation?.peer.id === profileId ? 'peerReadSequence' : 'readSequence';
    return (
      conversation && { ...conversation, [field]: Math.max(conversation[field], readSequence) }
    );
  });
  if (queryClient.isFetching({ queryKey })) {
    void reloadQueries(queryClient, queryKey);
  }
}

export function reloadUnreadCounts(queryClient: QueryClient): void {
  void reloadQueries(queryClient, conversationKeys.list);
  void reloadQueries(queryClient, conversationKeys.unreadCount);
}
