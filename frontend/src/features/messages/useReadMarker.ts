import { focusManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { api, unwrapResponse } from '@/api/client';
import type { PagedList } from '@/api/paging';
import { useIsOffline } from '@/api/useIsOffline';

import {
  applyReadPosition,
  getLastContiguousSequence,
  reloadUnreadCounts,
  type Conversation,
  type Message,
} from './cache';

const subscribeToAppFocus = (listener: () => void) => focusManager.subscribe(listener);
const getIsAppFocused = () => focusManager.isFocused();

/** Marks the peer's loaded messages read while the thread is on screen. */
export function useReadMarker(
  conversation: Conversation | undefined,
  { items, dataUpdatedAt }: PagedList<Message>,
): void {
  const queryClient = useQueryClient();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, getIsAppFocused);
  const isOffline = useIsOffline();

  const { mutate: markRead } = useMutation({
    mutationFn: ({ conversationId, sequence }: Pick<Message, 'conversationId' | 'sequence'>) =>
      unwrapResponse(
        api.PUT('/conversations/{id}/read-position', {
          params: { path: { id: conversationId } },
          body: { sequence },
        }),
      ),
    onSuccess: (position) => {
      applyReadPosition(queryClient, position);
      reloadUnreadCounts(queryClient);
    },
  });

  const lastSequence = getLastContiguousSequence(items);
  const lastReceived = items.find(
    ({ senderId, sequence }) => senderId === conversation?.peer.id && sequence <= lastSequence,
  );
  const conversationId = conversation?.id;
  const sequence = lastReceived?.sequence ?? 0;
  const isUnread = sequence > (conversation?.readSequence ?? 0);
  const shouldMarkRead = isUnread && isScreenFocused && isAppFocused && !isOffline;

  // `dataUpdatedAt` repeats a failed request whenever the thread reloads.
  useEffect(() => {
    if (shouldMarkRead && conversationId) {
      markRead({ conversationId, sequence });
    }
  }, [shouldMarkRead, conversationId, sequence, dataUpdatedAt, markRead]);
}
