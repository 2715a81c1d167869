import { Badge } from '@/components/Badge';
import { Column } from '@/components/Column';
import { LinkedText } from '@/components/LinkedText';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { capitalize } from '@/lib/text';

import { formatLiveStart, formatStreamDate } from '../labels';
import type { Stream } from '../queries';
import { StreamStatusBadge } from './StreamStatusBadge';

export function StreamDetails({ stream }: { stream: Stream }) {
  return (
    <Column gap="md">
      <Column gap="xs">
        <Text variant="headline" role="heading">
          {stream.title}
        </Text>
        <Text variant="caption" tone="muted">
          {stream.status === 'live' ? formatLiveStart(stream) : formatStreamDate(stream)}
        </Text>
      </Column>
      {stream.description ? (
        <LinkedText variant="bodySmall" tone="neutral" text={stream.description} />
      ) : null}
      <Row gap="sm" wrap>
        {!stream.recordingUrl && <StreamStatusBadge status={stream.status} />}
        {stream.tags.map((tag) => (
          <Badge key={tag} label={capitalize(tag)} />
        ))}
      </Row>
    </Column>
  );
}
