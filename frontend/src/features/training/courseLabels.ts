import type { Schemas } from '@/api/types';
import type { Accent } from '@/theme/tokens';

export function countLearners(counts: Schemas['AssignmentCounts']): number {
  return counts.assigned + counts.inProgress + counts.completed + counts.overdue;
}

export function getCourseBadge(course: Schemas['CourseSummary']): { label: string; tone: Accent } {
  if (course.published) {
    return { label: 'Published', tone: 'success' };
  }
  return course.archived
    ? { label: 'Archived', tone: 'neutral' }
    : { label: 'Draft', tone: 'info' };
}
