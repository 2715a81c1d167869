import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { DebouncedSearchField } from '@/components/DebouncedSearchField';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { getTopicIcon } from '@/features/knowledge/topics';
import { capitalize } from '@/lib/text';

import type { Escalation } from '../queries';
import { useAssignees, useRoutes } from '../workflowQueries';
import { describeWorkload } from '../workload';

const TARGET_OPTIONS = [
  { value: 'person', label: 'A person' },
  { value: 'team', label: 'A team' },
] as const;

type ReassignOptionsProps = {
  escalation: Escalation;
  onSelect: (target: Schemas['ReassignEscalationRequest']) => void;
};

function PersonOptions({ escalation, onSelect }: ReassignOptionsProps) {
  const [searchText, setSearchText] = useState('');
  const assignees = useAssignees(searchText);
  const candidates = assignees.items.filter(
    ({ id }) => id !== escalation.requesterId && id !== escalation.assigneeId,
  );

  return (
    <>
      <DebouncedSearchField placeholder="Search staff" onSearch={setSearchText} />
      <ListGroup>
        {candidates.map((assignee) => (
          <ListItem
            key={assignee.id}
            title={assignee.name}
            subtitle={describeWorkload(assignee)}
            leading={<Avatar name={assignee.name} photoUrl={assignee.photoUrl} />}
            disabled={!assignee.isAvailable}
            onPress={() => onSelect({ assigneeId: assignee.id })}
          />
        ))}
      </ListGroup>
      {candidates.length === 0 && (
        <ListPlaceholder
          list={assignees}
          empty={{ icon: 'search', title: 'No other staff found' }}
          skeletonVariant="rows"
        />
      )}
      {assignees.hasNextPage && (
        <Text variant="caption" tone="muted" align="center">
          Search to find someone else.
        </Text>
      )}
    </>
  );
}

function TeamOptions({ onSelect }: ReassignOptionsProps) {
  const routes = useRoutes();
  if (!routes.data?.length) {
    return (
      <ListPlaceholder
        list={{ ...routes, items: [] }}
        empty={{ icon: 'git-branch', title: 'No routes yet' }}
        skeletonVariant="rows"
      />
    );
  }
  return (
    <ListGroup>
      {routes.data.map((route) => (
        <ListItem
          key={route.id}
          title={route.teamName}
          subtitle={`Topic: ${capitalize(route.topic)}`}
          icon={getTopicIcon(route.topic)}
          onPress={() => onSelect({ routeId: route.id })}
        />
      ))}
    </ListGroup>
  );
}

export function ReassignOptions(props: ReassignOptionsProps) {
  const [target, setTarget] = useState<(typeof TARGET_OPTIONS)[number]['value']>('person');
  return (
    <>
      <SegmentedControl
        accessibilityLabel="Reassign to"
        options={TARGET_OPTIONS}
        value={target}
        onChange={setTarget}
      />
      {target === 'person' ? <PersonOptions {...props} /> : <TeamOptions {...props} />}
    </>
  );
}
