import { useState } from 'react';

import { DebouncedSearchField } from '@/components/DebouncedSearchField';
import { ListScreen } from '@/components/ListScreen';
import type { ScreenFrameProps } from '@/components/Screen';
import { Text } from '@/components/Text';

import { useAssignees } from '../workflowQueries';
import { describeWorkload } from '../workload';
import { AvailabilitySwitch } from './AvailabilitySwitch';

export function AvailabilityList(frameProps: ScreenFrameProps) {
  const [searchText, setSearchText] = useState('');
  const assignees = useAssignees(searchText);
  return (
    <ListScreen
      {...frameProps}
      header={
        <>
          <Text variant="bodySmall" tone="muted">
            Switch someone off while they’re away. They keep their open questions and get no new
            ones.
          </Text>
          <DebouncedSearchField placeholder="Search staff" onSearch={setSearchText} />
        </>
      }
      list={assignees}
      isGrouped
      renderItem={(assignee) => (
        <AvailabilitySwitch
          key={assignee.id}
          assignee={assignee}
          label={assignee.name}
          description={describeWorkload(assignee)}
        />
      )}
      empty={{ icon: 'search', title: 'No staff match' }}
    />
  );
}
