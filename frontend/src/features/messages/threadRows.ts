import dayjs from 'dayjs';

import { getDateKey } from '@/lib/dates';

import type { Message } from './cache';
import type { UnsentMessage } from './outbox';

// Messages of one sender that follow each other within this time share one timestamp.
const GROUP_INTERVAL_MINUTES = 5;

export type DeliveryStatus = 'sending' | 'failed' | 'sent' | 'read';

/** Holds only primitives, so that a memoized row can compare its props. */
export type MessageRowData = UnsentMessage & {
  type: 'message';
  isOwn: boolean;
  hasTimestamp: boolean;
  sequence?: number;
  /** Set on unsent messages, and as a receipt on the last sent and the last read one. */
  status?: DeliveryStatus;
};

export type ThreadRow = MessageRowData | { type: 'day'; id: string; createdAt: string };

type ThreadContent = {
  /** Newest first. */
  messages: readonly Message[];
  hasOlderMessages: boolean;
  unsentMessages: readonly UnsentMessage[];
  sendingIds: readonly string[];
  profileId: string;
  peerReadSequence: number;
};

function isSameDay(first: UnsentMessage, second: UnsentMessage): boolean {
  return getDateKey(first.createdAt) === getDateKey(second.createdAt);
}

function isSameGroup(message: Message, next: Message | undefined): boolean {
  return (
    next?.senderId === message.senderId &&
    isSameDay(message, next) &&
    dayjs(next.createdAt).diff(message.createdAt, 'minute') < GROUP_INTERVAL_MINUTES
  );
}

function buildSentRows({ messages, profileId, peerReadSequence }: ThreadContent): MessageRowData[] {
  const ownMessages = messages.filter(({ senderId }) => senderId === profileId);
  const receipts = new Map<Message | undefined, DeliveryStatus>([
    [ownMessages[0], 'sent'],
    [ownMessages.find(({ sequence }) => sequence <= peerReadSequence), 'read'],
  ]);
  return messages
    .map((message, index): MessageRowData => {
      const { id, conversationId, sequence, text, imageUrl, createdAt } = message;
      return {
        type: 'message',
        id,
        conversationId,
        sequence,
        text,
        imageUrl,
        createdAt,
        isOwn: message.senderId === profileId,
        hasTimestamp: receipts.has(message) || !isSameGroup(message, messages[index - 1]),
        status: receipts.get(message),
      };
    })
    .reverse();
}

function buildUnsentRows({ messages, unsentMessages, sendingIds }: ThreadContent) {
  return unsentMessages
    .filter((unsent) => !messages.some(({ id }) => id === unsent.id))
    .map((unsent): MessageRowData => ({
      ...unsent,
      type: 'message',
      isOwn: true,
      hasTimestamp: true,
      status: sendingIds.includes(unsent.id) ? 'sending' : 'failed',
    }));
}

/** Returns the rows from oldest to newest, with day separators, and unsent messages last. */
export function buildThreadRows(content: ThreadContent): ThreadRow[] {
  const rows = [...buildSentRows(content), ...buildUnsentRows(content)];
  return rows.flatMap((row, index): ThreadRow[] => {
    const previous = rows[index - 1];
    // A separator above the oldest loaded message would move, and the list jump, on the next page.
    const startsDay = previous
      ? row.status !== 'failed' && !isSameDay(previous, row)
      : !content.hasOlderMessages;
    return startsDay
      ? [{ type: 'day', id: `day:${row.id}`, createdAt: row.createdAt }, row]
      : [row];
  });
}
