import { router } from 'expo-router';

import type { Schemas } from '@/api/types';

import { formatNumber } from '../labels';
import { PercentRow } from './PercentRow';

type Course = Schemas['CourseCompletion'];

function describeCompletion({ assignmentCount, completedCount, completedInPeriodCount }: Course) {
  if (assignmentCount === 0) {
    return 'Not assigned to anyone';
  }
  const total = `${formatNumber(completedCount)} of ${formatNumber(assignmentCount)} done`;
  return `${total} · ${formatNumber(completedInPeriodCount)} in this period`;
}

export function CourseRow({ course, isInset }: { course: Course; isInset?: boolean }) {
  return (
    <PercentRow
      title={course.title}
      caption={describeCompletion(course)}
      percent={course.percent}
      tone="success"
      isInset={isInset}
      onPress={() => router.push(`/admin/courses/${course.id}/roster`)}
    />
  );
}
