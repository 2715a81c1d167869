import type { Assignment, LearnerModule } from './queries';

export type LessonProps = { assignment: Assignment; module: LearnerModule };

export function getLessonHeader({ assignment, module }: LessonProps) {
  const moduleNumber = assignment.modules.findIndex(({ id }) => id === module.id) + 1;
  return {
    title: module.title,
    subtitle: `Module ${moduleNumber} of ${assignment.modules.length} · ${assignment.courseTitle}`,
  };
}
