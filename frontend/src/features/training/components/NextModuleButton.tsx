import { router } from 'expo-router';

import { Button } from '@/components/Button';

import { getModulePath } from '../labels';
import type { LessonProps } from '../lesson';

/** Leads from a finished module to the next unfinished one, or to the completed course. */
export function NextModuleButton({ assignment, module }: LessonProps) {
  const unfinishedModules = assignment.modules.filter(({ done }) => !done);
  const nextModule =
    unfinishedModules.find(({ position }) => position > module.position) ?? unfinishedModules[0];

  if (!nextModule) {
    return (
      <Button
        label="Get your certificate"
        icon="award"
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
