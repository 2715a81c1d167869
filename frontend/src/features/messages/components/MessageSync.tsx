import { useQueryClient } from '@tanstack/react-query';

import { useCurrentProfile } from '@/api/session';
import { useSocketEvent } from '@/api/socket';
import type { Schemas } from '@/api/types';

import {
  addMessageToThread,
  applyReadPosition,
  conversationKeys,
  reloadQueries,
  reloadUnreadCounts,
} from '../cache';
import { removeUnsentMessages, useOutbox } from '../outbox';

declare module '@/api/socket' {
  interface SocketEvents {
    'message:new': Schemas['Message'];
    'message:read': Schemas['ReadPosition'];
  }
}

/** Applies message events to the cache, whichever screen is open. */
export function MessageSync() {
  const queryClient = useQueryClient();
  const profileId = useCurrentProfile().id;
  const outbox = useOutbox();

  useSocketEvent('message:new', (message) => {
    addMessageToThread(queryClient, message);
    if (message.senderId === profileId) {
      removeUnsentMessages(outbox, [message]);
      void reloadQueries(queryClient, conversationKeys.list);
    } else {
      reloadUnreadCounts(queryClient);
    }
  });

  useSocketEvent('message:read', (position) => {
    applyReadPosition(queryClient, position);
    if (position.profileId === profileId) {
      reloadUnreadCounts(queryClient);
    }
  });

  // A request that began before the socket connected can miss a message that had no event either.
  useSocketEvent('connect', () => void reloadQueries(queryClient, conversationKeys.all));

  return null;
}
