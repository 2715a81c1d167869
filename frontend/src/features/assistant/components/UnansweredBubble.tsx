import { getErrorMessage } from '@/api/errors';
import { Column } from '@/components/Column';
import { MessageBubble } from '@/components/MessageBubble';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';

import type { UnansweredQuestion } from '../useChat';

type UnansweredBubbleProps = {
  question: UnansweredQuestion;
  canRetry: boolean;
  onRetry: () => void;
};

export function UnansweredBubble({ question, canRetry, onRetry }: UnansweredBubbleProps) {
  return (
    <Column gap="sm">
      <MessageBubble isOwn text={question.text} status={question.error ? 'failed' : 'sent'} />
      {question.error ? (
        <Notice
          tone="error"
          message={getErrorMessage(question.error)}
          action={canRetry ? { label: 'Retry', onPress: onRetry } : undefined}
        />
      ) : (
        <MessageBubble isOwn={false}>
          <Row gap="sm" aria-live="polite">
            <Spinner tone="success" />
            <Text variant="bodySmall" tone="muted">
              Thinking…
            </Text>
          </Row>
        </MessageBubble>
      )}
    </Column>
  );
}
