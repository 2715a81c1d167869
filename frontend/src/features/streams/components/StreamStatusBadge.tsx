import { Badge } from '@/components/Badge';

import type { Stream } from '../queries';

const BADGES = {
  scheduled: { label: 'Scheduled', tone: 'info', icon: 'calendar' },
  live: { label: 'Live', tone: 'error', icon: 'radio' },
  ended: { label: 'Ended', tone: 'warning', icon: 'flag' },
  published: { label: 'Published', tone: 'success', icon: 'check' },
} as const;

type StreamStatusBadgeProps = { status: Stream['status']; hasRecording?: boolean };

export function StreamStatusBadge({ status, hasRecording = false }: StreamStatusBadgeProps) {
  const archivedBadge = hasRecording ? BADGES.published : BADGES.ended;
  return <Badge {...(status === 'archived' ? archivedBadge : BADGES[status])} />;
}
