import { useState, type ReactNode } from 'react';

import { useCurrentProfile } from '@/api/session';
import { ChatInput } from '@/components/ChatInput';
import { showErrorToast, showToast } from '@/components/ToastHost';
import { useDiscardGuard } from '@/components/useDiscardGuard';

import { ESCALATION_ERROR_MESSAGES } from './errorMessages';
import { MAX_REPLY_LENGTH } from './forms';
import { useReply, type EscalationDetail } from './queries';

/** Returns the screen's `input`. It stays while it holds text, even if a teammate answers first. */
export function useReplyInput(id: string, escalation: EscalationDetail | undefined): ReactNode {
  const profile = useCurrentProfile();
  const reply = useReply(id);
  const [hasText, setHasText] = useState(false);
  const canReply =
    escalation?.status === 'open' && escalation.canHandle && escalation.requesterId !== profile.id;
  useDiscardGuard(hasText && canReply);

  async function sendReply(text: string) {
    // ChatInput has just cleared itself, but the text returns if sending fails.
    setHasText(true);
    try {
      const { requester } = await reply.mutateAsync(text);
      showToast({ type: 'success', message: `Reply sent to ${requester.name}` });
      setHasText(false);
      return true;
    } catch (error) {
      showErrorToast(error, ESCALATION_ERROR_MESSAGES);
      return false;
    }
  }

  if (!canReply && !hasText) {
    return null;
  }
  return (
    <ChatInput
      placeholder={reply.isPending ? 'Sending…' : 'Write your reply'}
      characterLimit={MAX_REPLY_LENGTH}
      isSendDisabled={!canReply || reply.isPending}
      onChangeText={(text) => setHasText(text.trim() !== '')}
      onSend={sendReply}
    />
  );
}
