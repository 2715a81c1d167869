import { router } from 'expo-router';
import { useState } from 'react';

import { GroupFilters } from '../components/GroupFilters';
import { PersonPickerScreen } from '../components/PersonPickerScreen';
import type { PeopleFilters } from '../people';

export function DirectoryScreen() {
  const [filters, setFilters] = useState<PeopleFilters>({});
  return (
    <PersonPickerScreen
      title="Directory"
      filters={filters}
      toolbar={<GroupFilters filters={filters} onChange={setFilters} />}
      onSelect={({ id }) => router.push(`/directory/${id}`)}
    />
  );
}
