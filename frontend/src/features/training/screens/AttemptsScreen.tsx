import { useLocalSearchParams } from 'expo-router';

import { useCurrentProfile } from '@/api/session';
import { Badge } from '@/components/Badge';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { formatDateTime } from '@/lib/dates';

import { useAttempts } from '../queries';

export function AttemptsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { timeZone } = useCurrentProfile();
  return (
    <ListScreen
      title="Quiz attempts"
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
      empty={{ icon: 'help-circle', title: 'No attempts yet' }}
    />
  );
}
