import { router } from 'expo-router';

import { Button } from '@/components/Button';

import { getModulePath } from '../labels';
import type { Assignment, LearnerModule } from '../queries';

export type LessonProps = { assignment: Assignment; module: LearnerModule };

/** Leads from a finished module to the next unfinished one, or back to the course. */
export function NextModuleButton({ assignment, module }: LessonProps) {
  const unfinishedModules = assignment.modules.filter(({ done }) => !done);
  const nextModule =
    unfinishedModules.find(({ position }) => position > module.position) ?? unfinishedModules[0];

  if (!nextModule) {
    return (
      <Button
        label="Back to course"
        onPress={() => router.dismissTo(`/assignments/${assignment.id}`)}
      />
    );
  }
  return (
    <Button
      label={`Next: ${nextModule.title}`}
      onPress={() => router.replace(getModulePath(assignment.id, nextModule.id))}
    />
  );
}

export function getLessonHeader({ assignment, module }: LessonProps) {
  const moduleNumber = assignment.modules.findIndex(({ id }) => id === module.id) + 1;
  return {
    title: module.title,
    subtitle: `Module ${moduleNumber} of ${assignment.modules.length} · ${assignment.courseTitle}`,
  };
}
