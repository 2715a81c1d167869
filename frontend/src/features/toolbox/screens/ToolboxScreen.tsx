import { router } from 'expo-router';

import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';

import { ResourceList } from '../components/ResourceList';
import { ResourceRow } from '../components/ResourceRow';
import type { Resource } from '../queries';
import { getOpenMethod } from '../resources';
import { useExportResource } from '../useExportResource';

const METHOD_ICONS = { browser: 'external-link', viewer: 'chevron-right', share: 'share' } as const;

function ToolboxRow({ resource }: { resource: Resource }) {
  const { exportResource, isDownloading } = useExportResource(resource);
  const method = getOpenMethod(resource);
  return (
    <ResourceRow
      resource={resource}
      trailing={isDownloading ? <Spinner /> : <Icon name={METHOD_ICONS[method]} tone="muted" />}
      onPress={method === 'viewer' ? () => router.push(`/toolbox/${resource.id}`) : exportResource}
    />
  );
}

export function ToolboxScreen() {
  return (
    <ResourceList
      title="Toolbox"
      subtitle="Links, files and templates"
      emptyMessage="Your brokerage’s links, files and templates will appear here."
      renderItem={(resource) => <ToolboxRow key={resource.id} resource={resource} />}
    />
  );
}
