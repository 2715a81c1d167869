import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

import { formatLiveStart } from '../labels';
import type { Stream } from '../queries';
import { StreamStage } from './StreamStage';
import { StreamStatusBadge } from './StreamStatusBadge';

type LiveSectionProps = { liveStream: Stream | null; onReload: () => Promise<unknown> };

/** Plays the live stream without sound. One that ends while on screen stays, marked as ended. */
export function LiveSection({ liveStream, onReload }: LiveSectionProps) {
  const [lastStream, setLastStream] = useState(liveStream);
  if (liveStream && liveStream !== lastStream) {
    setLastStream(liveStream);
  }
  if (!lastStream) {
    return null;
  }

  const stream: Stream = liveStream ?? { ...lastStream, status: 'archived' };
  return (
    <Card variant="hero" isPadded={false}>
      <Column padding="sm">
        <StreamStage stream={stream} isMuted onReload={onReload} />
        <Column gap="md" padding="md">
          <Row gap="md">
            <Column flex gap="xxs">
              <Text variant="heading" numberOfLines={2}>
                {stream.title}
              </Text>
              <Text variant="caption" tone="neutral">
                {formatLiveStart(stream)}
              </Text>
            </Column>
            <StreamStatusBadge status={stream.status} />
          </Row>
          {liveStream && (
            <Button
              label="Watch with sound"
              icon="volume-2"
              size="compact"
              onPress={() => router.push(`/streams/${stream.id}`)}
            />
          )}
        </Column>
      </Column>
    </Card>
  );
}
