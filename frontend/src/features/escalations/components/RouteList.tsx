import { router } from 'expo-router';

import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import type { ScreenFrameProps } from '@/components/Screen';
import { Text } from '@/components/Text';
import { getTopicIcon } from '@/features/knowledge/topics';
import { capitalize } from '@/lib/text';

import { useRoutes } from '../workflowQueries';

function openRouteForm() {
  router.push('/admin/routes/new');
}

export function RouteList(frameProps: ScreenFrameProps) {
  const routes = useRoutes();
  return (
    <ListScreen
      {...frameProps}
      header={
        <Text variant="bodySmall" tone="muted">
          An escalated question goes to the least busy person on its topic’s route. With no matching
          route, it goes to the admins.
        </Text>
      }
      list={{ ...routes, items: routes.data ?? [] }}
      isGrouped
      renderItem={({ id, topic, teamName, assignees }) => (
        <ListItem
          title={capitalize(topic)}
          subtitle={
            assignees.length > 0
              ? `${teamName} team: ${assignees.map(({ name }) => name).join(', ')}`
              : 'Nobody is assigned, so it goes to the admins'
          }
          icon={assignees.length > 0 ? getTopicIcon(topic) : 'alert-triangle'}
          tone={assignees.length > 0 ? 'primary' : 'warning'}
          onPress={() => router.push(`/admin/routes/${id}`)}
        />
      )}
      empty={{
        icon: 'git-branch',
        title: 'No routes yet',
        message: 'Add one to send a topic’s questions to the people who know it.',
        action: { label: 'Add a route', onPress: openRouteForm },
      }}
      floatingAction={{ accessibilityLabel: 'New route', onPress: openRouteForm }}
    />
  );
}
