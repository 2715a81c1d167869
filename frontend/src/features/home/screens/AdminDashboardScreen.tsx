import { router } from 'expo-router';

import { IconButton } from '@/components/IconButton';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SkeletonList } from '@/components/SkeletonList';
import { AttentionList } from '@/features/analytics/components/AttentionList';
import { SetupChecklist } from '@/features/analytics/components/SetupChecklist';
import { useAdminDashboard } from '@/features/analytics/queries';

import { DestinationGroups } from '../components/DestinationGroups';
import { ADMIN_DESTINATIONS } from '../destinations';

export function AdminDashboardScreen() {
  const query = useAdminDashboard();

  return (
    <ScrollScreen
      overline="Admin dashboard"
      title="Admin"
      actions={
        <IconButton
          icon="bar-chart-2"
          accessibilityLabel="Open analytics"
          onPress={() => router.push('/admin/analytics')}
        />
      }
      savedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query} skeleton={<SkeletonList variant="rows" count={4} />}>
        {(dashboard) => (
          <>
            <SetupChecklist completedSteps={dashboard.completedSetupSteps} />
            <AttentionList dashboard={dashboard} />
          </>
        )}
      </QueryBoundary>
      <DestinationGroups destinations={ADMIN_DESTINATIONS} />
    </ScrollScreen>
  );
}
