import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { Text } from '@/components/Text';
import { MediaImage } from '@/features/media/components/MediaImage';
import { formatDateTime } from '@/lib/dates';

import { formatEventTime } from '../labels';

export function RevisionCard({ revision }: { revision: Schemas['PostRevision'] }) {
  const { number, editor, eventStart, eventEnd, pollClosesAt } = revision;
  const details = [
    eventStart && eventEnd && formatEventTime(eventStart, eventEnd),
    revision.location,
    ...revision.pollOptions.map((label) => `• ${label}`),
    pollClosesAt && `Voting closes: ${formatDateTime(pollClosesAt)}`,
  ].filter(Boolean);

  return (
    <Card>
      <Column>
        <Text variant="label">Version {number}</Text>
        <Text variant="caption" tone="muted">
          {number === 1 ? 'Published' : 'Edited'} by {editor.name} ·{' '}
          {formatDateTime(revision.createdAt)}
        </Text>
      </Column>
      <Text selectable>{revision.body}</Text>
      {details.length > 0 && (
        <Text variant="bodySmall" tone="neutral">
          {details.join('\n')}
        </Text>
      )}
      {revision.imageUrl && (
        <MediaImage url={revision.imageUrl} accessibilityLabel={`Photo of version ${number}`} />
      )}
    </Card>
  );
}
