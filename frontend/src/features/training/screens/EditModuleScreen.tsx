import { useLocalSearchParams } from 'expo-router';

import { QueryFormLoader } from '@/components/QueryFormLoader';

import { useCourseModule } from '../adminQueries';
import { ModuleForm } from '../components/ModuleForm';
import { getModuleValues } from '../forms';
import { describeModule } from '../labels';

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
