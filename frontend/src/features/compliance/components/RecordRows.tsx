import { router } from 'expo-router';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/Badge';
import { ListItem } from '@/components/ListItem';
import { Text } from '@/components/Text';
import { describeProgress, getAssignmentBadge } from '@/features/training/labels';
import { formatClockTime, formatDate, formatShortDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';

import { MUST_READ_KINDS } from '../labels';

type CourseRowProps = { course: Schemas['RecordedCourse']; timeZone: string };

export function CourseRow({ course, timeZone }: CourseRowProps) {
  const badge = getAssignmentBadge(course, timeZone);
  const earlierCount = course.attemptCount - course.latestAttempts.length;
  const progressText = describeProgress(course, timeZone);
  const isPastOrDone = course.status === 'overdue' || course.status === 'completed';
  const lines = [
    `Assigned ${formatShortDate(course.assignedAt, timeZone)}`,
    // The badge of a course that is still on time shows its due date.
    ...(isPastOrDone ? [`Due ${formatShortDate(course.dueDate)}`] : []),
    ...course.latestAttempts.map(
      ({ createdAt, score, passed }) =>
        `Quiz ${formatShortDate(createdAt, timeZone)}: ${score}%, ${passed ? 'passed' : 'not passed'}`,
    ),
    ...(earlierCount > 0 ? [formatCount(earlierCount, 'earlier attempt')] : []),
  ];
  return (
    <ListItem
      title={course.courseTitle}
      accessibilityLabel={[course.courseTitle, badge.label, progressText, ...lines].join(', ')}
      trailing={<Badge {...badge} />}
      onPress={() => router.push(`/assignments/${course.id}`)}
    >
      <Text variant="caption" tone="neutral">
        {progressText}
      </Text>
      <Text variant="caption" tone="muted">
        {lines.join('\n')}
      </Text>
    </ListItem>
  );
}

type ConfirmationRowProps = { confirmation: Schemas['RecordedConfirmation']; timeZone: string };

export function ConfirmationRow({ confirmation, timeZone }: ConfirmationRowProps) {
  const { title, revision, confirmedAt, mustRead } = confirmation;
  const kind = MUST_READ_KINDS[mustRead.kind];
  const time = `${formatDate(confirmedAt, timeZone)} at ${formatClockTime(confirmedAt, timeZone)}`;
  return (
    <ListItem
      title={title}
      subtitle={`${kind.label}, revision ${revision}\n${time}`}
      subtitleLineCount={0}
      icon={kind.icon}
      tone="success"
      onPress={mustRead.isActive ? () => router.push(mustRead.path) : undefined}
    />
  );
}
