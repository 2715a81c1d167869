import { router } from 'expo-router';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ListScreen } from '@/components/ListScreen';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatRelativeTime } from '@/lib/dates';

import { EscalationStatusBadge, STATUS_BADGES } from '../components/EscalationStatusBadge';
import { useEscalationEvents, useMyQuestions, type Escalation } from '../queries';

function QuestionCard({ escalation }: { escalation: Escalation }) {
  const { id, question, status, teamName, assignee, reply, createdAt } = escalation;
  return (
    <Card
      accessibilityLabel={`${STATUS_BADGES[status].label}: ${question}`}
      onPress={() => router.push(`/escalations/${id}`)}
    >
      <Row gap="md">
        <Text variant="caption" tone="muted" flex>
          {teamName} team · {formatRelativeTime(createdAt)}
        </Text>
        <EscalationStatusBadge status={status} />
      </Row>
      <Text weight="medium" numberOfLines={3}>
        {question}
      </Text>
      {reply !== null && (
        <>
          <Divider />
          <Text variant="bodySmall" tone="neutral" numberOfLines={3}>
            <Text variant="label">{assignee?.name}: </Text>
            {reply}
          </Text>
        </>
      )}
      {status === 'open' && assignee && (
        <Text variant="caption" tone="muted">
          Waiting for {assignee.name}
        </Text>
      )}
    </Card>
  );
}

export function MyQuestionsScreen() {
  const questions = useMyQuestions();
  useEscalationEvents();

  return (
    <ListScreen
      title="My questions"
      subtitle="Passed from the assistant to staff"
      list={questions}
      renderItem={(escalation) => <QuestionCard escalation={escalation} />}
      empty={{
        icon: 'help-circle',
        title: 'No questions yet',
        message: 'When the assistant passes your question to a person, you can follow it here.',
        action: {
          label: 'Ask the assistant',
          icon: 'zap',
          onPress: () => router.dismissTo('/assistant'),
        },
      }}
    />
  );
}
