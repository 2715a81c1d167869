import { Markdown } from '@/components/Markdown';
import { MessageBubble } from '@/components/MessageBubble';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';

import type { EscalationDetail } from '../queries';

export function Transcript({ escalation }: { escalation: EscalationDetail }) {
  return (
    <>
      <SectionHeader title="Conversation with the assistant" />
      {escalation.transcript.map(({ role, text }, index) => (
        <MessageBubble
          key={index}
          isOwn={role === 'user'}
          footer={
            <Text variant="micro" tone="muted">
              {role === 'user' ? escalation.requester.name : 'Assistant'}
            </Text>
          }
        >
          {role === 'user' ? <Text>{text}</Text> : <Markdown text={text} />}
        </MessageBubble>
      ))}
    </>
  );
}
