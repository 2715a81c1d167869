import { router } from 'expo-router';

import { ListGroup } from '@/components/ListGroup';

import { canOpenModule, getModulePath } from '../labels';
import { ModuleRow } from './ModuleRow';
import type { LessonProps } from '../lesson';

export function OtherModules({ assignment, module }: LessonProps) {
  const otherModules = assignment.modules.filter(({ id }) => id !== module.id);
  if (otherModules.length === 0) {
    return null;
  }
  return (
    <ListGroup title="Also in this course">
      {otherModules.map((otherModule) => {
        const openModule = () => router.replace(getModulePath(assignment.id, otherModule.id));
        return (
          <ModuleRow
            key={otherModule.id}
            module={otherModule}
            onPress={canOpenModule(assignment, otherModule) ? openModule : undefined}
          />
        );
      })}
    </ListGroup>
  );
}
