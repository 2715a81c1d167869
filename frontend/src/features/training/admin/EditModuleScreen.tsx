import { useLocalSearchParams } from 'expo-router';

import { QueryFormLoader } from '@/components/QueryFormLoader';

import { describeModule } from '../labels';
import { getModuleValues } from './forms';
import { ModuleForm } from './ModuleForm';
import { useCourseModule } from './queries';

export function EditModuleScreen() {
  const { id, moduleId } = useLocalSearchParams<{ id: string; moduleId: string }>();
  return (
    <QueryFormLoader title="Edit module" query={useCourseModule(id, moduleId)}>
      {(module) => (
        <ModuleForm
          title={`Edit ${module.kind}`}
          courseId={id}
          moduleId={moduleId}
          fileDescription={describeModule(module)}
          defaultValues={getModuleValues(module.kind, module)}
        />
      )}
    </QueryFormLoader>
  );
}
