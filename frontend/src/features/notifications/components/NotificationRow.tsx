import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatRelativeTime } from '@/lib/dates';

import type { AppNotification } from '../queries';

const ICONS_BY_KIND: Partial<Record<AppNotification['kind'], IconName>> = {
  announcement: 'volume-2',
  booking: 'map-pin',
  comment: 'message-square',
  compliance: 'shield',
  escalation: 'life-buoy',
  event: 'calendar',
  stream: 'video',
  training: 'book-open',
};

interface NotificationRowProps {
  notification: AppNotification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { kind, title, body, createdAt, readAt } = notification;
  const time = formatRelativeTime(createdAt);
  return (
    <ListItem
      icon={ICONS_BY_KIND[kind] ?? 'bell'}
      tone={readAt ? 'neutral' : 'primary'}
      title={title}
      subtitle={body}
      hasChevron={false}
      accessibilityLabel={[!readAt && 'New', title, body, time].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Row gap="sm" justify="space-between">
        <Text variant="caption" tone="muted" isTabular>
          {time}
        </Text>
        {!readAt && <Badge label="New" tone="primary" />}
      </Row>
    </ListItem>
  );
}
