import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatClockTime } from '@/lib/dates';
import type { Tone } from '@/theme/tokens';

import type { DeliveryStatus } from '../threadRows';

type ProgressStatus = Exclude<DeliveryStatus, 'failed'>;

const STATUS_STYLES: Record<ProgressStatus, { label: string; icon: IconName; tone: Tone }> = {
  sending: { label: 'Sending', icon: 'clock', tone: 'muted' },
  sent: { label: 'Sent', icon: 'check', tone: 'muted' },
  read: { label: 'Read', icon: 'check-circle', tone: 'success' },
};

type MessageStatusProps = { createdAt: string; status: ProgressStatus | undefined };

export function MessageStatus({ createdAt, status }: MessageStatusProps) {
  const statusStyle = status && STATUS_STYLES[status];
  return (
    <Row gap="sm">
      <Text variant="micro" tone="muted" isTabular>
        {formatClockTime(createdAt)}
      </Text>
      {statusStyle && (
        <Row gap="xs">
          <Icon name={statusStyle.icon} size="xs" tone={statusStyle.tone} />
          <Text variant="micro" tone={statusStyle.tone}>
            {statusStyle.label}
          </Text>
        </Row>
      )}
    </Row>
  );
}
