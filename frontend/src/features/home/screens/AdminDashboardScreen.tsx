import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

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
  const { refetch } = query;
  // The tab stays mounted while the admin works through the lists behind its counts.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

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
      onRefresh={refetch}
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
