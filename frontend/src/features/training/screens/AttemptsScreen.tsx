import { useLocalSearchParams } from 'expo-router';

import { useCurrentProfile } from '@/api/session';
import { Badge } from '@/components/Badge';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { formatDateTime } from '@/lib/dates';

import { useAssignment, useAttempts } from '../queries';

export function AttemptsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { id: profileId, timeZone } = useCurrentProfile();
  const assignment = useAssignment(id).data;
  const learnerName = assignment?.userId === profileId ? undefined : assignment?.user.name;
  return (
    <ListScreen
      title="Quiz attempts"
      subtitle={[learnerName, assignment?.courseTitle].filter(Boolean).join(' · ')}
      list={useAttempts(id)}
      isGrouped
      getSectionTitle={(attempt) => attempt.moduleTitle}
      renderItem={({ score, correctCount, questionCount, createdAt, passed }) => (
        <ListItem
          title={`${score}% · ${correctCount} of ${questionCount} correct`}
          subtitle={formatDateTime(createdAt, timeZone)}
          trailing={
            <Badge label={passed ? 'Passed' : 'Not passed'} tone={passed ? 'success' : 'error'} />
          }
        />
      )}
      empty={{
        icon: 'help-circle',
        title: 'No attempts yet',
        message: 'Each try at a quiz is listed here with its score.',
      }}
    />
  );
}
