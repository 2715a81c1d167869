import { create } from 'zustand';

import { createId } from '@/api/createId';
import { useSessionStore } from '@/api/sessionStore';

interface ChatState {
  sessionId: string;
  /** False until the first question is answered: the server has nothing to list before that. */
  hasTurns: boolean;
}

function createChat(): ChatState {
  return { sessionId: createId(), hasTurns: false };
}

/** The chat that the Assistant tab shows. */
export const useChatStore = create<ChatState>(createChat);

export function startNewChat(): void {
  useChatStore.setState(createChat());
}

export function openChat(sessionId: string): void {
  useChatStore.setState({ sessionId, hasTurns: true });
}

// Each sign-in has its own query client, and must not inherit the previous account's chat.
useSessionStore.subscribe((session, previousSession) => {
  if (session.queryClient !== previousSession.queryClient) {
    startNewChat();
  }
});
