import { useState } from 'react';

import { createId } from '@/api/createId';
import { navigateBack } from '@/components/PageHeader';
import { showToast } from '@/components/ToastHost';

import { useCreateResource } from '../queries';
import { ResourceForm } from './ResourceForm';

function closeForm() {
  showToast({ type: 'success', message: 'Added to the toolbox' });
  navigateBack();
}

export function NewResourceScreen() {
  const [id] = useState(createId);
  const createResource = useCreateResource();
  return (
    <ResourceForm
      mutation={createResource}
      onSubmit={(values) => createResource.mutate({ id, ...values }, { onSuccess: closeForm })}
    />
  );
}
