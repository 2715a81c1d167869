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

const NO_FILTER_MATCHES: EmptyStateProps = {
  icon: 'filter',
  title: 'No one to show',
  message: 'No one is in this part of the directory.',
};

const NO_COLLEAGUES: EmptyStateProps = {
  icon: 'users',
  title: 'No colleagues yet',
  message: 'People appear here once they have set up their accounts.',
};

function getEmptyState(query: string, filters: PeopleFilters = {}): EmptyStateProps {
  if (query) {
    return NO_MATCHES;
  }
  const isFiltered = Object.values(filters).some((value) => value !== undefined);
  return isFiltered ? NO_FILTER_MATCHES : NO_COLLEAGUES;
}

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
  return { list: { ...list, items }, setQuery, empty: getEmptyState(query, filters) };
}
