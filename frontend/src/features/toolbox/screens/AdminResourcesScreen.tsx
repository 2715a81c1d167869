import { router } from 'expo-router';

import { ResourceList } from '../components/ResourceList';
import { ResourceRow } from '../components/ResourceRow';

export function AdminResourcesScreen() {
  return (
    <ResourceList
      title="Resources"
      subtitle="What the toolbox holds"
      emptyMessage="Tap + to add the first link, file or template."
      floatingAction={{
        accessibilityLabel: 'New resource',
        onPress: () => router.push('/admin/resources/new'),
      }}
      renderItem={(resource) => (
        <ResourceRow
          resource={resource}
          onPress={() => router.push(`/admin/resources/${resource.id}`)}
        />
      )}
    />
  );
}
