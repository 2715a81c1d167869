import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getAccountStorageKey } from '@/api/accountStorage';
import { reportError } from '@/api/config';
import { useCurrentProfile } from '@/api/session';
import { useSessionStore } from '@/api/sessionStore';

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

export type Outbox = ReturnType<typeof createOutbox>;

function createOutbox(profileId: string, isSessionActive: () => boolean) {
  const initialState: OutboxState = {
    messages: [],
    sendingIds: [],
    draftsByConversationId: {},
    isRestored: false,
  };
  const outbox = createStore<OutboxState>()(
    persist(() => initialState, {
      name: getAccountStorageKey(profileId, 'outbox'),
      partialize: ({ messages, draftsByConversationId }) => ({ messages, draftsByConversationId }),
      storage: createJSONStorage(() => ({
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // A request can settle after sign-out has wiped the account's storage.
        setItem: (key, value) =>
          isSessionActive() && AsyncStorage.setItem(key, value).catch(reportError),
      })),
      onRehydrateStorage: () => (_state, error) => {
        if (error) {
          reportError(error);
        }
        outbox.setState({ isRestored: true });
      },
    }),
  );
  return outbox;
}

// Each session has its own query client, so no account sees the outbox of another.
const outboxesBySession = new WeakMap<QueryClient, Outbox>();

function getOutbox(queryClient: QueryClient, profileId: string): Outbox {
  const outbox =
    outboxesBySession.get(queryClient) ??
    createOutbox(profileId, () => useSessionStore.getState().queryClient === queryClient);
  outboxesBySession.set(queryClient, outbox);
  return outbox;
}

/** The store of what the user has written but not yet sent. It survives a restart. */
export function useOutbox(): Outbox {
  return getOutbox(useQueryClient(), useCurrentProfile().id);
}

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
