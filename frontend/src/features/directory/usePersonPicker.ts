import { useMemo, useState } from 'react';

import type { Profile } from '@/api/session';
import type { EmptyStateProps } from '@/components/EmptyState';

import type { PeopleFilters } from './people';
import { usePeopleSearch } from './queries';

export const SEARCH_PLACEHOLDER = 'Search name, title, team or office';

export const NO_MATCHES: EmptyStateProps = {
  icon: 'search',
  title: 'No one found',
  message: 'Check the spelling, or try a title, team or office.',
};

export type PersonPickerProps = {
  onSelect: (profile: Profile) => void;
  /** Makes the rows checkboxes; `onSelect` then toggles one. */
  selectedIds?: readonly string[];
  excludedIds?: readonly string[];
  filters?: PeopleFilters;
};

export function usePersonPicker({ excludedIds, filters }: PersonPickerProps) {
  const [query, setQuery] = useState('');
  const list = usePeopleSearch(query, filters);
  const items = useMemo(
    () => list.items.filter(({ id }) => !excludedIds?.includes(id)),
    [list.items, excludedIds],
  );
  return { list: { ...list, items }, setQuery };
}
