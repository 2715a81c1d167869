import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { QueryScreen } from '@/components/QueryScreen';
import { Row } from '@/components/Row';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { formatPlaybackTime } from '@/features/media/playbackTime';
import { formatCount } from '@/lib/text';

import { LivePlayer } from '../components/LivePlayer';
import { NextStepButtons } from '../components/NextStepButtons';
import { RemovalActions } from '../components/RemovalActions';
import { StreamStatusBadge } from '../components/StreamStatusBadge';
import { formatStreamDate } from '../labels';
import { useStream, type Stream } from '../queries';

function describeRecording({ recordingUrl, durationSec }: Stream): string {
  if (!recordingUrl) {
    return 'Not published';
  }
  return durationSec === null
    ? 'Linked video'
    : `Uploaded video · ${formatPlaybackTime(durationSec)}`;
}

function StreamSettings({
  stream,
  onReload,
}: {
  stream: Stream;
  onReload: () => Promise<unknown>;
}) {
  const [isPreviewing, setIsPreviewing] = useState(false);
  const { status, recordingUrl, transcriptLineCount } = stream;
  const previewUrl = recordingUrl ? null : stream.playbackUrl;
  const path = `/admin/streams/${stream.id}` as const;

  return (
    <>
      <Card variant="hero" gap="sm">
        <Row gap="md" wrap>
          <StreamStatusBadge status={status} hasRecording={recordingUrl !== null} />
          <Text variant="caption" tone="neutral">
            {formatStreamDate(stream)}
          </Text>
        </Row>
        <Text variant="headline" role="heading">
          {stream.title}
        </Text>
      </Card>
      {isPreviewing && previewUrl ? (
        <LivePlayer stream={stream} url={previewUrl} isMuted onReload={onReload} />
      ) : null}
      <ListGroup>
        {previewUrl !== null && (
          <Switch
            isInset
            label="Preview the broadcast"
            description="Only you see it, without sound."
            value={isPreviewing}
            onChange={setIsPreviewing}
          />
        )}
        <ListItem
          icon="edit-2"
          title="Details"
          subtitle={recordingUrl ? 'Title, date and tags' : 'Title, time, tags and live URL'}
          onPress={() => router.push(`${path}/edit`)}
        />
        {status !== 'live' && (
          <ListItem
            icon="film"
            title="Recording"
            subtitle={describeRecording(stream)}
            onPress={() => router.push(`${path}/recording`)}
          />
        )}
        <ListItem
          icon="file-text"
          title="Transcript"
          subtitle={transcriptLineCount > 0 ? formatCount(transcriptLineCount, 'line') : 'None yet'}
          onPress={() => router.push(`${path}/transcript`)}
        />
      </ListGroup>
      <RemovalActions stream={stream} />
    </>
  );
}

export function ManageStreamScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const streamQuery = useStream(id);
  return (
    <QueryScreen
      title="Manage stream"
      query={streamQuery}
      footer={streamQuery.data && <NextStepButtons stream={streamQuery.data} />}
    >
      {(stream) => <StreamSettings stream={stream} onReload={streamQuery.refetch} />}
    </QueryScreen>
  );
}
