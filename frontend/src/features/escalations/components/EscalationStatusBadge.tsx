import { Badge } from '@/components/Badge';

import type { EscalationStatus } from '../queries';

export const STATUS_BADGES = {
  open: { label: 'Open', tone: 'warning', icon: 'clock' },
  answered: { label: 'Answered', tone: 'success', icon: 'message-circle' },
  resolved: { label: 'Resolved', tone: 'neutral', icon: 'check' },
} as const;

export function EscalationStatusBadge({ status }: { status: EscalationStatus }) {
  return <Badge {...STATUS_BADGES[status]} />;
}
