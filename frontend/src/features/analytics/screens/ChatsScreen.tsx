import { useState } from 'react';

import { FilterChips } from '@/components/FilterChips';

import { UsageList } from '../components/UsageList';
import { useChats } from '../queries';
import { usePeriod } from '../usePeriod';

const OUTCOME_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: false, label: 'AI-resolved' },
  { value: true, label: 'Escalated' },
];

export function ChatsScreen() {
  const { days, periodControl } = usePeriod();
  const [isEscalated, setIsEscalated] = useState<boolean>();
  return (
    <UsageList
      title="Assistant chats"
      subtitle="Resolved means never escalated"
      toolbar={
        <>
          {periodControl}
          <FilterChips options={OUTCOME_OPTIONS} value={isEscalated} onChange={setIsEscalated} />
        </>
      }
      list={useChats(days, isEscalated)}
    />
  );
}
