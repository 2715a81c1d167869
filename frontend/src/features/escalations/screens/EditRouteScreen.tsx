import { useLocalSearchParams } from 'expo-router';

import { useIsOffline } from '@/api/useIsOffline';
import { useConfirm } from '@/components/DialogProvider';
import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/PageHeader';
import { QueryFormLoader } from '@/components/QueryFormLoader';
import { showErrorToast } from '@/components/ToastHost';

import { RouteForm } from '../components/RouteForm';
import { useDeleteRoute, useRoute } from '../workflowQueries';

const TITLE = 'Edit route';

export function EditRouteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRoute(id);
  const deleteRoute = useDeleteRoute(id);
  const confirm = useConfirm();
  const isOffline = useIsOffline();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this route?',
      message: 'New questions on this topic will go to the admins. Open ones stay where they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteRoute.mutate(undefined, {
        onSuccess: navigateBack,
        onError: (error) => showErrorToast(error),
      });
    }
  }

  return (
    <QueryFormLoader title={TITLE} query={query}>
      {(route) => (
        <RouteForm
          title={TITLE}
          route={route}
          hasDiscardGuard={deleteRoute.isIdle || deleteRoute.isError}
          actions={
            <IconButton
              icon="trash-2"
              accessibilityLabel="Delete route"
              isLoading={deleteRoute.isPending}
              disabled={isOffline}
              onPress={() => void confirmDeletion()}
            />
          }
        />
      )}
    </QueryFormLoader>
  );
}
