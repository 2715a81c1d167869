import { router } from 'expo-router';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { HighlightedText } from '@/components/HighlightedText';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatPlaybackTime } from '@/features/media/playbackTime';
import { capitalize } from '@/lib/text';

import { formatStreamDate } from '../labels';
import type { StreamListItem, TranscriptLine } from '../queries';
import { StreamThumbnail } from './StreamThumbnail';

type StreamRowProps = { stream: StreamListItem; searchText?: string };

function describeHit({ startSec, text }: TranscriptLine): string {
  return startSec === null ? text : `${text} Play from ${formatPlaybackTime(startSec)}`;
}

/** A recording as a card. With a transcript hit, it opens at that line. */
export function StreamRow({ stream, searchText = '' }: StreamRowProps) {
  const { id, title, tags, hit } = stream;
  const date = formatStreamDate(stream);
  const params = hit ? { id, at: hit.startSec ?? 0, query: searchText } : { id };

  return (
    <Card
      accessibilityLabel={[title, date, hit && describeHit(hit)].filter(Boolean).join(', ')}
      onPress={() => router.push({ pathname: '/streams/[id]', params })}
      isPadded={false}
    >
      <Column gap="md" padding="lg">
        <Row gap="md">
          <StreamThumbnail stream={stream} />
          <Column flex gap="xxs">
            <HighlightedText variant="label" numberOfLines={2} text={title} query={searchText} />
            <Text variant="caption" tone="muted">
              {date}
            </Text>
            {tags.length > 0 && (
              <HighlightedText
                variant="caption"
                tone="muted"
                numberOfLines={1}
                text={tags.map(capitalize).join(' · ')}
                query={searchText}
              />
            )}
          </Column>
        </Row>
        {hit && (
          <Row gap="md" align="flex-start">
            {hit.startSec !== null && (
              <Badge tone="primary" icon="play" label={formatPlaybackTime(hit.startSec)} />
            )}
            <HighlightedText
              variant="caption"
              tone="neutral"
              flex
              text={hit.speaker ? `${hit.speaker}: ${hit.text}` : hit.text}
              query={searchText}
            />
          </Row>
        )}
      </Column>
    </Card>
  );
}
