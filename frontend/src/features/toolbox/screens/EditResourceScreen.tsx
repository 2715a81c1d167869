import { useLocalSearchParams } from 'expo-router';

import { useConfirm } from '@/components/DialogProvider';
import { finishForm } from '@/components/finishForm';
import { IconButton } from '@/components/IconButton';
import { QueryFormLoader } from '@/components/QueryFormLoader';
import { showErrorToast } from '@/components/ToastHost';

import { ResourceForm } from '../components/ResourceForm';
import { useDeleteResource, useResource, useUpdateResource } from '../queries';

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
        onSuccess: () => finishForm('Resource deleted'),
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
              accessibilityLabel="Delete resource"
              isLoading={deleteResource.isPending}
              onPress={() => void confirmDeletion(resource.title)}
            />
          }
          hasDiscardGuard={deleteResource.isIdle || deleteResource.isError}
          mutation={updateResource}
          onSubmit={(values) =>
            updateResource.mutate(values, { onSuccess: () => finishForm('Resource saved') })
          }
        />
      )}
    </QueryFormLoader>
  );
}
