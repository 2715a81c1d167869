import { useEffect, useImperativeHandle, useState, type Ref } from 'react';

import { FilterChips } from '@/components/FilterChips';
import { SearchField } from '@/components/SearchField';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { KIND_STYLES, SEARCH_KINDS } from '../kinds';
import type { SearchKind } from '../queries';

const KIND_OPTIONS = [
  { value: null, label: 'All' },
  ...SEARCH_KINDS.map((kind) => ({ value: kind, label: KIND_STYLES[kind].label })),
];

export type SearchToolbarHandle = { setText: (text: string) => void };

type SearchToolbarProps = {
  kind: SearchKind | null;
  onChangeKind: (kind: SearchKind | null) => void;
  /** Must be stable, such as a state setter. */
  onSearch: (query: string) => void;
  ref: Ref<SearchToolbarHandle>;
};

/** Holds the typed text itself, so that a keystroke does not re-render the results. */
export function SearchToolbar({ kind, onChangeKind, onSearch, ref }: SearchToolbarProps) {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  useEffect(() => onSearch(query), [onSearch, query]);
  useImperativeHandle(ref, () => ({ setText }), []);

  return (
    <>
      <SearchField placeholder="Search Keyhall" value={text} onChangeText={setText} autoFocus />
      <FilterChips options={KIND_OPTIONS} value={kind} onChange={onChangeKind} />
    </>
  );
}
