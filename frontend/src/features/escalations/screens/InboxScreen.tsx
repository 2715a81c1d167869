import { router } from 'expo-router';
import { useState } from 'react';

import { isAdmin, useCurrentProfile } from '@/api/session';
import { Card } from '@/components/Card';
import type { EmptyStateProps } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { ListGroup } from '@/components/ListGroup';
import { ListScreen } from '@/components/ListScreen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { formatRelativeTime } from '@/lib/dates';
import { useRouteChoice } from '@/lib/useRouteChoice';

import { AvailabilitySwitch } from '../components/AvailabilitySwitch';
import { RequesterLine } from '../components/RequesterLine';
import { useEscalationEvents, useInbox, type Escalation, type EscalationStatus } from '../queries';
import { useAssignee } from '../workflowQueries';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'answered', label: 'Answered' },
  { value: 'resolved', label: 'Resolved' },
] as const;

const EMPTY_STATES: Record<EscalationStatus, EmptyStateProps> = {
  open: {
    icon: 'check-circle',
    tone: 'success',
    title: 'No one is waiting',
    message: 'Questions that the assistant can’t answer arrive here.',
  },
  answered: {
    icon: 'message-circle',
    title: 'No answered questions',
    message: 'A question stays here from your reply until you resolve it.',
  },
  resolved: { icon: 'archive', title: 'No resolved questions yet' },
};

function InboxCard({
  escalation,
  showsAssignee,
}: {
  escalation: Escalation;
  showsAssignee: boolean;
}) {
  const { id, requester, assignee, question, createdAt } = escalation;
  return (
    <Card
      accessibilityLabel={`${requester.name}, ${formatRelativeTime(createdAt)}: ${question}`}
      onPress={() => router.push(`/escalations/${id}`)}
    >
      <RequesterLine escalation={escalation} />
      <Text numberOfLines={3}>{question}</Text>
      {showsAssignee && (
        <Text variant="caption" tone={assignee ? 'muted' : 'warning'}>
          {assignee ? `Assigned to ${assignee.name}` : 'Not assigned yet'}
        </Text>
      )}
    </Card>
  );
}

function OwnAvailability({ profileId }: { profileId: string }) {
  const { data: assignee } = useAssignee(profileId);
  return (
    assignee && (
      <ListGroup>
        <AvailabilitySwitch
          assignee={assignee}
          label="Available for new questions"
          description={
            assignee.isAvailable ? 'Switch off while you’re away' : 'New questions go to others'
          }
        />
      </ListGroup>
    )
  );
}

export function InboxScreen() {
  const profile = useCurrentProfile();
  const [scope, setScope] = useRouteChoice('scope', ['mine', 'team']);
  const [status, setStatus] = useState<EscalationStatus>('open');
  const inbox = useInbox(scope, status);
  useEscalationEvents();

  return (
    <ListScreen
      title="Escalation inbox"
      toolbar={
        <>
          <SegmentedControl
            accessibilityLabel="Whose questions"
            options={[
              { value: 'mine', label: 'Mine' },
              { value: 'team', label: isAdmin(profile) ? 'All teams' : 'My team' },
            ]}
            value={scope}
            onChange={setScope}
          />
          <FilterChips options={STATUS_OPTIONS} value={status} onChange={setStatus} />
        </>
      }
      header={scope === 'mine' && status === 'open' && <OwnAvailability profileId={profile.id} />}
      list={inbox}
      renderItem={(escalation) => (
        <InboxCard escalation={escalation} showsAssignee={scope === 'team'} />
      )}
      empty={EMPTY_STATES[status]}
    />
  );
}
