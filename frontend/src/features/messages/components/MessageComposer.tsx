import { useState } from 'react';
import { useStore } from 'zustand';

import { createId } from '@/api/createId';
import { ChatInput } from '@/components/ChatInput';
import { Notice } from '@/components/Notice';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { ImageSourceSheet } from '@/features/media/components/ImageSourceSheet';
import { UploadPreview } from '@/features/media/components/UploadPreview';
import { useMediaUpload } from '@/features/media/useMediaUpload';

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
  const upload = useMediaUpload();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasPhoto = upload.file !== undefined;
  useDiscardGuard(hasPhoto);

  function sendText(text: string) {
    const createdAt = new Date().toISOString();
    const imageUrl = upload.media?.url ?? null;
    sendMessage({ id: createId(), conversationId, text, imageUrl, createdAt });
    upload.clear();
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
    <>
      <ChatInput
        placeholder="Message"
        initialText={outbox.getState().draftsByConversationId[conversationId]}
        onChangeText={(text) => saveDraft(outbox, conversationId, text)}
        characterLimit={MAX_TEXT_LENGTH}
        onAttach={() => setIsSheetOpen(true)}
        attachment={hasPhoto && <UploadPreview upload={upload} />}
        isSendDisabled={hasPhoto && upload.status !== 'success'}
        onSend={sendText}
      />
      <ImageSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onPick={upload.start}
      />
    </>
  );
}
