import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useCurrentProfile } from '@/api/session';
import type { ListSource } from '@/components/listSource';

import { removeUnsentMessages, useOutbox } from './outbox';
import { useConversation, useMessages } from './queries';
import { buildThreadRows, type ThreadRow } from './threadRows';
import { useReadMarker } from './useReadMarker';

const PAGE_SIZE = 40;
const SEEK_PAGE_SIZE = 200;

/** With `targetSequence`, the list stays pending until it has paged back to that message. */
export function useThread(conversationId: string, targetSequence: number | undefined) {
  const profileId = useCurrentProfile().id;
  const conversation = useConversation(conversationId).data;
  const messages = useMessages(conversationId, targetSequence ? SEEK_PAGE_SIZE : PAGE_SIZE);
  const outbox = useOutbox();
  const unsentMessages = useStore(outbox, (state) => state.messages);
  const sendingIds = useStore(outbox, (state) => state.sendingIds);
  const { items, hasNextPage, loadNextPage, isPending, error } = messages;

  useReadMarker(conversation, messages);
  // A message can fail on the phone, by a timeout, although the server saved it.
  useEffect(() => removeUnsentMessages(outbox, items), [outbox, items, unsentMessages]);

  const [isSeeking, setIsSeeking] = useState(targetSequence !== undefined);
  const isTargetOlder = hasNextPage && (items.at(-1)?.sequence ?? 0) > (targetSequence ?? Infinity);
  if (isSeeking && !isPending && (!isTargetOlder || error)) {
    setIsSeeking(false);
  }
  useEffect(() => {
    if (isSeeking) {
      loadNextPage();
    }
  }, [isSeeking, loadNextPage]);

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
