import { formatRelativeTime } from '@/lib/dates';
import { capitalize } from '@/lib/text';

import type { Escalation } from '../queries';
import { EscalationStatusBadge } from './EscalationStatusBadge';
import { PersonLine } from './PersonLine';

export function RequesterLine({ escalation }: { escalation: Escalation }) {
  return (
    <PersonLine
      person={escalation.requester}
      caption={`${capitalize(escalation.topic)} · ${formatRelativeTime(escalation.createdAt)}`}
      trailing={<EscalationStatusBadge status={escalation.status} />}
    />
  );
}
