import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { PagedList } from '@/api/paging';
import { useCurrentProfile } from '@/api/session';
import type { ListSource } from '@/components/listSource';

import type { Message } from './cache';
import { removeUnsentMessages, useOutbox } from './outbox';
import { useConversation, useMessages } from './queries';
import { buildThreadRows, type ThreadRow } from './threadRows';
import { useReadMarker } from './useReadMarker';

const PAGE_SIZE = 40;
const SEEK_PAGE_SIZE = 200;

/** Loads older pages until the message `targetSequence` is among them, and is true meanwhile. */
function useSeek(messages: PagedList<Message>, targetSequence: number | undefined): boolean {
  const { items, hasNextPage, loadNextPage, dataUpdatedAt, error } = messages;
  const [isSeeking, setIsSeeking] = useState(targetSequence !== undefined);
  const [cacheUpdatedAt] = useState(dataUpdatedAt);
  const isLoaded = items.some(({ sequence }) => sequence === targetSequence);
  const isOlder = hasNextPage && (items.at(-1)?.sequence ?? 0) > (targetSequence ?? Infinity);
  // A cached thread can predate the target, so only a fresh one shows that it does not exist.
  const isAbsent = !isOlder && dataUpdatedAt !== cacheUpdatedAt;

  if (isSeeking && (isLoaded || isAbsent || error)) {
    setIsSeeking(false);
  }
  useEffect(() => {
    if (isSeeking && isOlder) {
      loadNextPage();
    }
  }, [isSeeking, isOlder, loadNextPage]);
  return isSeeking;
}

/** With `targetSequence`, the list stays pending until it holds that message. */
export function useThread(conversationId: string, targetSequence: number | undefined) {
  const profileId = useCurrentProfile().id;
  const conversation = useConversation(conversationId).data;
  const messages = useMessages(conversationId, targetSequence ? SEEK_PAGE_SIZE : PAGE_SIZE);
  const outbox = useOutbox();
  const unsentMessages = useStore(outbox, (state) => state.messages);
  const sendingIds = useStore(outbox, (state) => state.sendingIds);
  const isSeeking = useSeek(messages, targetSequence);
  const { items, hasNextPage, isPending } = messages;

  useReadMarker(conversation, messages);
  // A message can fail on the phone, by a timeout, although the server saved it.
  useEffect(() => removeUnsentMessages(outbox, items), [outbox, items, unsentMessages]);

  const peerReadSequence = conversation?.peerReadSequence ?? 0;
  const rows = useMemo(
    () =>
      buildThreadRows({
        messages: items,
        hasOlderMessages: hasNextPage,
        unsentMessages: unsentMessages.filter((unsent) => unsent.conversationId === conversationId),
        sendingIds,
        profileId,
        peerReadSequence,
      }),
    [items, hasNextPage, unsentMessages, conversationId, sendingIds, profileId, peerReadSequence],
  );

  const list: ListSource<ThreadRow> =
    isSeeking || isPending ? { items: [], isPending: true } : { ...messages, items: rows };
  return { conversation, list };
}
