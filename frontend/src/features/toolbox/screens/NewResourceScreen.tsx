import { useState } from 'react';

import { createId } from '@/api/createId';
import { finishForm } from '@/components/finishForm';

import { ResourceForm } from '../components/ResourceForm';
import { useCreateResource } from '../queries';

export function NewResourceScreen() {
  const [id] = useState(createId);
  const createResource = useCreateResource();
  return (
    <ResourceForm
      mutation={createResource}
      onSubmit={(values) =>
        createResource.mutate(
          { id, ...values },
          { onSuccess: () => finishForm('Added to the toolbox') },
        )
      }
    />
  );
}
