import { useStore } from 'zustand';

import { createId } from '@/api/createId';
import { ChatInput } from '@/components/ChatInput';
import { Notice } from '@/components/Notice';

import type { Conversation } from '../cache';
import { saveDraft, useOutbox } from '../outbox';
import { useSendMessage } from '../useSendMessage';

const MAX_TEXT_LENGTH = 5000;

type MessageComposerProps = {
  conversationId: string;
  /** Undefined until the conversation has loaded. */
  peer: Conversation['peer'] | undefined;
  onSend: () => void;
};

export function MessageComposer({ conversationId, peer, onSend }: MessageComposerProps) {
  const outbox = useOutbox();
  const isRestored = useStore(outbox, (state) => state.isRestored);
  const sendMessage = useSendMessage(conversationId);

  function sendText(text: string) {
    const createdAt = new Date().toISOString();
    sendMessage({ id: createId(), conversationId, text, imageUrl: null, createdAt });
    onSend();
  }

  if (peer?.active === false) {
    return (
      <Notice
        icon="lock"
        message={`${peer.name}’s account is deactivated. You can read this conversation but not reply.`}
      />
    );
  }
  // ChatInput reads `initialText` only when it mounts.
  if (!isRestored) {
    return null;
  }
  return (
    <ChatInput
      placeholder="Message"
      initialText={outbox.getState().draftsByConversationId[conversationId]}
      onChangeText={(text) => saveDraft(outbox, conversationId, text)}
      characterLimit={MAX_TEXT_LENGTH}
      onSend={sendText}
    />
  );
}
