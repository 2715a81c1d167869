import { router } from 'expo-router';

import { useConfirm } from '@/components/DialogProvider';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';

import { useRemoveAudience, type Course } from '../adminQueries';
import { countLearners } from '../courseLabels';

type Audience = { id?: string; name: string };

export function CourseLearners({ course }: { course: Course }) {
  const removeAudience = useRemoveAudience(course.id);
  const confirm = useConfirm();
  const { counts, teams } = course;
  const learnerCount = countLearners(counts);
  const audiences: Audience[] = course.assignedToEveryone
    ? [{ name: 'Everyone' }, ...teams]
    : teams;

  async function confirmRemoval({ id, name }: Audience) {
    const isConfirmed = await confirm({
      title: `Stop assigning to ${name}?`,
      message: 'People who join later won’t get this course. Current assignments stay.',
      confirmLabel: 'Stop assigning',
      isDestructive: true,
    });
    if (isConfirmed) {
      removeAudience.mutate({ teamId: id });
    }
  }

  return (
    <ListGroup title="Learners">
      <ListItem
        title="Roster"
        icon="clipboard"
        subtitle={
          learnerCount > 0
            ? `${counts.completed} of ${learnerCount} completed · ${counts.overdue} overdue`
            : 'Not assigned to anyone yet'
        }
        onPress={() => router.push(`/admin/courses/${course.id}/roster`)}
      />
      {audiences.map((audience) => (
        <ListItem
          key={audience.id ?? 'everyone'}
          title={audience.name}
          subtitle="Including people who join later"
          icon={audience.id ? 'users' : 'globe'}
          tone="neutral"
          trailing={
            <IconButton
              icon="x"
              variant="plain"
              accessibilityLabel={`Stop assigning to ${audience.name}`}
              onPress={() => void confirmRemoval(audience)}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
