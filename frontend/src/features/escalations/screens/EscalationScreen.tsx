import { router, useLocalSearchParams } from 'expo-router';

import { useCurrentProfile } from '@/api/session';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { QueryScreen } from '@/components/QueryScreen';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/lib/dates';

import { HandlerActions } from '../components/HandlerActions';
import { PersonLine } from '../components/PersonLine';
import { RequesterLine } from '../components/RequesterLine';
import { TeachingOptions } from '../components/TeachingOptions';
import { Transcript } from '../components/Transcript';
import { useEscalation, useEscalationEvents, type EscalationDetail } from '../queries';
import { useReplyInput } from '../useReplyInput';

type EscalationProps = { escalation: EscalationDetail };

function QuestionCard({ escalation }: EscalationProps) {
  const { question, isAutomatic, assignee, canHandle, status } = escalation;
  return (
    <Card>
      <RequesterLine escalation={escalation} />
      <Text variant="heading" weight="medium" selectable>
        {question}
      </Text>
      <Text variant="caption" tone="muted">
        {isAutomatic ? 'Escalated automatically' : 'Escalated on request'} ·{' '}
        {assignee ? `Assigned to ${assignee.name}` : 'Not assigned yet'}
      </Text>
      {canHandle && status !== 'resolved' && <HandlerActions escalation={escalation} />}
    </Card>
  );
}

function ReplyCard({ escalation }: EscalationProps) {
  const { assignee, requester, reply, answeredAt } = escalation;
  const profile = useCurrentProfile();
  if (!assignee || !answeredAt) {
    return null;
  }
  const correspondent = profile.id === requester.id ? assignee : requester;
  return (
    <Card tone="success">
      <PersonLine person={assignee} caption={`Replied · ${formatDateTime(answeredAt)}`} />
      <Text selectable>{reply}</Text>
      {correspondent.active && (
        <Button
          label={`Message ${correspondent.name}`}
          icon="message-circle"
          variant="secondary"
          size="compact"
          onPress={() => router.push(`/conversations/with/${correspondent.id}`)}
        />
      )}
    </Card>
  );
}

export function EscalationScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useCurrentProfile();
  const query = useEscalation(id);
  const replyInput = useReplyInput(id, query.data);
  useEscalationEvents();

  return (
    <QueryScreen
      title="Question"
      subtitle={query.data && `${query.data.teamName} team`}
      query={query}
      input={replyInput}
    >
      {(escalation) => (
        <>
          <QuestionCard escalation={escalation} />
          {escalation.status === 'open' && escalation.requesterId === profile.id && (
            <Notice tone="info" icon="bell" message="The reply will reach you as a message." />
          )}
          <ReplyCard escalation={escalation} />
          {escalation.canHandle && <TeachingOptions escalation={escalation} />}
          <Transcript escalation={escalation} />
        </>
      )}
    </QueryScreen>
  );
}
