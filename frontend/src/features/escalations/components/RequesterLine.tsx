import { formatTopic } from '@/features/knowledge/topics';
import { formatRelativeTime } from '@/lib/dates';

import type { Escalation } from '../queries';
import { EscalationStatusBadge } from './EscalationStatusBadge';
import { PersonLine } from './PersonLine';

export function RequesterLine({ escalation }: { escalation: Escalation }) {
  return (
    <PersonLine
      person={escalation.requester}
      caption={`${formatTopic(escalation.topic)} · ${formatRelativeTime(escalation.createdAt)}`}
      trailing={<EscalationStatusBadge status={escalation.status} />}
    />
  );
}
