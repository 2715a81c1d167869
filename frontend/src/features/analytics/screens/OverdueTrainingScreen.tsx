import { router } from 'expo-router';

import { Avatar } from '@/components/Avatar';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { Text } from '@/components/Text';
import { formatShortDate } from '@/lib/dates';

import { useOverdueAssignments } from '../queries';

export function OverdueTrainingScreen() {
  const assignments = useOverdueAssignments();

  return (
    <ListScreen
      title="Overdue training"
      subtitle="Longest overdue first"
      list={assignments}
      isGrouped
      renderItem={({ name, photoUrl, courseId, courseTitle, dueDate }) => {
        const dueLabel = `Due ${formatShortDate(dueDate)}`;
        return (
          <ListItem
            leading={<Avatar name={name} photoUrl={photoUrl} />}
            title={name}
            subtitle={courseTitle}
            accessibilityLabel={`${name}, ${courseTitle}, ${dueLabel}`}
            onPress={() => router.push(`/admin/courses/${courseId}/roster?status=overdue`)}
          >
            <Text variant="caption" weight="medium" tone="error">
              {dueLabel}
            </Text>
          </ListItem>
        );
      }}
      empty={{
        icon: 'check-circle',
        tone: 'success',
        title: 'No one is overdue',
        message: 'Anyone who misses a course’s due date is listed here.',
      }}
    />
  );
}
