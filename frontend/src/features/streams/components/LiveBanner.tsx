import { router } from 'expo-router';

import { useIsOffline } from '@/api/useIsOffline';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { Icon } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

import { useCurrentStream } from '../queries';

/** Announces the live stream, and renders nothing while there is none to watch. */
export function LiveBanner() {
  const stream = useCurrentStream().data;
  const isOffline = useIsOffline();
  if (!stream || isOffline) {
    return null;
  }
  return (
    <Card
      tone="error"
      accessibilityLabel={`Live now: ${stream.title}`}
      onPress={() => router.push(`/streams/${stream.id}`)}
      isPadded={false}
    >
      <Row gap="md" padding="lg">
        <IconCircle icon="radio" tone="error" />
        <Column flex gap="xxs">
          <Text variant="overline" tone="error">
            Live now
          </Text>
          <Text variant="label" numberOfLines={2}>
            {stream.title}
          </Text>
        </Column>
        <Icon name="play-circle" tone="primary" />
      </Row>
    </Card>
  );
}
