import type { StoreApi } from 'zustand';

import { createAccountStoreHook } from '@/api/accountStore';

export type UnsentMessage = {
  id: string;
  conversationId: string;
  text: string;
  imageUrl: string | null;
  createdAt: string;
};

type OutboxState = {
  /** Messages that the server has not acknowledged, oldest first. */
  messages: UnsentMessage[];
  /** Not stored: after a restart no request is in flight, so each message counts as failed. */
  sendingIds: string[];
  draftsByConversationId: Record<string, string>;
  isRestored: boolean;
};

type Outbox = StoreApi<OutboxState>;

/** The store of what the user has written but not yet sent. It survives a restart. */
export const useOutbox = createAccountStoreHook<OutboxState>(
  'outbox',
  { messages: [], sendingIds: [], draftsByConversationId: {}, isRestored: false },
  {
    partialize: ({ messages, draftsByConversationId }) => ({ messages, draftsByConversationId }),
    restoredState: { isRestored: true },
  },
);

export function markSending(outbox: Outbox, message: UnsentMessage): void {
  outbox.setState(({ messages, sendingIds }) => ({
    messages: messages.some(({ id }) => id === message.id) ? messages : [...messages, message],
    sendingIds: [...sendingIds, message.id],
  }));
}

export function markSettled(outbox: Outbox, messageId: string): void {
  outbox.setState(({ sendingIds }) => ({
    sendingIds: sendingIds.filter((id) => id !== messageId),
  }));
}

export function removeUnsentMessages(outbox: Outbox, removed: readonly { id: string }[]): void {
  const { messages } = outbox.getState();
  const remaining = messages.filter((message) => !removed.some(({ id }) => id === message.id));
  if (remaining.length < messages.length) {
    outbox.setState({ messages: remaining });
  }
}

export function saveDraft(outbox: Outbox, conversationId: string, text: string): void {
  const drafts = { ...outbox.getState().draftsByConversationId, [conversationId]: text };
  if (text.trim() === '') {
    delete drafts[conversationId];
  }
  outbox.setState({ draftsByConversationId: drafts });
}
