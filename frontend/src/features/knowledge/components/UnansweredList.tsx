import { router } from 'expo-router';

import { Badge } from '@/components/Badge';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import type { ScreenFrameProps } from '@/components/Screen';
import { Text } from '@/components/Text';
import { formatRelativeTime } from '@/lib/dates';

import { useUnansweredQuestions } from '../queries';

export function UnansweredList(frameProps: ScreenFrameProps) {
  const questions = useUnansweredQuestions();
  return (
    <ListScreen
      {...frameProps}
      header={
        <Text variant="bodySmall" tone="muted">
          Escalated in the last 90 days, most asked first. Open one to teach the assistant.
        </Text>
      }
      list={questions}
      isGrouped
      renderItem={({ id, question, askCount, lastAskedAt }) => (
        <ListItem
          title={question}
          titleLineCount={3}
          subtitle={`Last asked: ${formatRelativeTime(lastAskedAt)}`}
          accessibilityLabel={`${question}, times asked: ${askCount}`}
          trailing={<Badge label={`${askCount}×`} tone={askCount > 1 ? 'warning' : 'neutral'} />}
          hasChevron
          onPress={() => router.push(`/escalations/${id}`)}
        />
      )}
      empty={{
        icon: 'check-circle',
        tone: 'success',
        title: 'No unanswered questions',
        message: 'Questions that the assistant passes to your staff show up here.',
      }}
    />
  );
}
