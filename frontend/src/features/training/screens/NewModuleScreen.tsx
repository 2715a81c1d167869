import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { createId } from '@/api/createId';

import { ModuleForm } from '../components/ModuleForm';
import { getModuleValues, moduleSchema } from '../forms';

export function NewModuleScreen() {
  const params = useLocalSearchParams<{ id: string; kind?: string }>();
  const kind = moduleSchema.shape.kind.catch('video').parse(params.kind);
  const [moduleId] = useState(createId);
  return (
    <ModuleForm
      title={`New ${kind}`}
      courseId={params.id}
      moduleId={moduleId}
      defaultValues={getModuleValues(kind)}
    />
  );
}
