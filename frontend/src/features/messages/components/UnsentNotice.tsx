import { router } from 'expo-router';
import { useStore } from 'zustand';

import { Notice } from '@/components/Notice';

import { useOutbox } from '../outbox';

/** Leads to failed messages, whose conversation is not listed if they are its first. */
export function UnsentNotice() {
  const outbox = useOutbox();
  const messages = useStore(outbox, (state) => state.messages);
  const sendingIds = useStore(outbox, (state) => state.sendingIds);
  const failedMessages = messages.filter(({ id }) => !sendingIds.includes(id));
  const [oldest] = failedMessages;
  if (!oldest) {
    return null;
  }
  const count = failedMessages.length;
  return (
    <Notice
      tone="error"
      message={count === 1 ? '1 message wasn’t sent.' : `${count} messages weren’t sent.`}
      action={{
        label: 'View',
        onPress: () => router.push(`/conversations/${oldest.conversationId}`),
      }}
    />
  );
}
