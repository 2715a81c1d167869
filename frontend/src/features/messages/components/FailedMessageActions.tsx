import { useIsOffline } from '@/api/useIsOffline';
import { useConfirm } from '@/components/DialogProvider';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';

import { removeUnsentMessages, useOutbox, type UnsentMessage } from '../outbox';
import { useSendMessage } from '../useSendMessage';

export function FailedMessageActions({ message }: { message: UnsentMessage }) {
  const outbox = useOutbox();
  const sendMessage = useSendMessage(message.conversationId);
  const confirm = useConfirm();
  const isOffline = useIsOffline();

  async function deleteMessage() {
    const isConfirmed = await confirm({
      title: 'Delete this message?',
      message: 'It wasn’t sent, and it will be removed from this phone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      removeUnsentMessages(outbox, [message]);
    }
  }

  return (
    <Row gap="lg" wrap justify="flex-end">
      <Row gap="xs" role="alert">
        <Icon name="alert-circle" size="xs" tone="error" />
        <Text variant="caption" tone="error">
          Not sent
        </Text>
      </Row>
      <TextLink
        label="Delete"
        accessibilityLabel="Delete unsent message"
        tone="muted"
        onPress={() => void deleteMessage()}
      />
      <TextLink label="Retry" disabled={isOffline} onPress={() => sendMessage(message)} />
    </Row>
  );
}
