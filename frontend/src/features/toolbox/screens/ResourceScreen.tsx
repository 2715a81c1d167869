import { useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconCircle } from '@/components/IconCircle';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { QueryFormLoader } from '@/components/QueryFormLoader';
import { Screen } from '@/components/Screen';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SkeletonList } from '@/components/SkeletonList';
import { Text } from '@/components/Text';
import { PdfViewer } from '@/features/documents/components/PdfViewer';
import { InlineImageViewer } from '@/features/media/components/InlineImageViewer';
import { formatDate } from '@/lib/dates';

import { useResource, type Resource } from '../queries';
import { describeSource, getOpenMethod, KIND_STYLES } from '../resources';
import { useExportResource } from '../useExportResource';

function ResourceViewer({ resource }: { resource: Resource }) {
  const { exportResource, isDownloading } = useExportResource(resource);
  const { title, url, file, updatedAt } = resource;
  return (
    <Screen
      title={title}
      subtitle={`Updated ${formatDate(updatedAt)}`}
      actions={
        <IconButton
          icon="share"
          accessibilityLabel="Share"
          isLoading={isDownloading}
          onPress={exportResource}
        />
      }
    >
      {file?.kind === 'pdf' ? (
        <PdfViewer url={url} title={title} />
      ) : (
        <InlineImageViewer url={url} accessibilityLabel={title} />
      )}
    </Screen>
  );
}

function ResourceSummary({ resource }: { resource: Resource }) {
  const { exportResource, isDownloading } = useExportResource(resource);
  const { title, description, category, file, updatedAt } = resource;
  const { label, icon, tone } = KIND_STYLES[resource.kind];
  return (
    <ScrollScreen
      title={label}
      footer={
        <Button
          label={file ? 'Open or share' : 'Open link'}
          icon={file ? 'share' : 'external-link'}
          isLoading={isDownloading}
          onPress={exportResource}
        />
      }
    >
      <Card variant="hero">
        <IconCircle icon={icon} tone={tone} />
        <Text variant="headline" role="heading">
          {title}
        </Text>
        {description ? <Text tone="neutral">{description}</Text> : null}
      </Card>
      <ListGroup>
        <KeyValueRow label="Category" value={category} />
        <KeyValueRow label={file ? 'File' : 'Website'} value={describeSource(resource)} />
        <KeyValueRow label="Updated" value={formatDate(updatedAt)} />
      </ListGroup>
    </ScrollScreen>
  );
}

export function ResourceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryFormLoader title="Toolbox" query={useResource(id)} skeleton={<SkeletonList count={2} />}>
      {(resource) =>
        getOpenMethod(resource) === 'viewer' ? (
          <ResourceViewer resource={resource} />
        ) : (
          <ResourceSummary resource={resource} />
        )
      }
    </QueryFormLoader>
  );
}
