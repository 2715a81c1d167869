import { useLocalSearchParams } from 'expo-router';

import { useConfirm } from '@/components/DialogProvider';
import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/PageHeader';
import { QueryFormLoader } from '@/components/QueryFormLoader';
import { showErrorToast, showToast } from '@/components/ToastHost';

import { useDeleteResource, useResource, useUpdateResource } from '../queries';
import { ResourceForm } from './ResourceForm';

function closeForm(message: string) {
  showToast({ type: 'success', message });
  navigateBack();
}

export function EditResourceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const resourceQuery = useResource(id);
  const updateResource = useUpdateResource(id);
  const deleteResource = useDeleteResource(id);
  const confirm = useConfirm();

  async function confirmDeletion(title: string) {
    const isConfirmed = await confirm({
      title: 'Delete this resource?',
      message: `“${title}” leaves everyone’s toolbox. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteResource.mutate(undefined, {
        onSuccess: () => closeForm('Resource deleted'),
        onError: (error) => showErrorToast(error),
      });
    }
  }

  return (
    <QueryFormLoader title="Edit resource" query={resourceQuery}>
      {(resource) => (
        <ResourceForm
          resource={resource}
          actions={
            <IconButton
              icon="trash-2"
              tone="error"
              accessibilityLabel="Delete resource"
              isLoading={deleteResource.isPending}
              onPress={() => void confirmDeletion(resource.title)}
            />
          }
          mutation={updateResource}
          onSubmit={(values) =>
            updateResource.mutate(values, { onSuccess: () => closeForm('Resource saved') })
          }
        />
      )}
    </QueryFormLoader>
  );
}
