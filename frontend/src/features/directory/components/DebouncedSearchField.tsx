import { useEffect, useState } from 'react';

import { SearchField } from '@/components/SearchField';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

type DebouncedSearchFieldProps = {
  placeholder?: string;
  /** Must be stable, such as a state setter. */
  onSearch: (query: string) => void;
};

/** Holds the typed text itself, so that a keystroke does not re-render the list. */
export function DebouncedSearchField({
  placeholder = 'Search name, title, team or office',
  onSearch,
}: DebouncedSearchFieldProps) {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  useEffect(() => onSearch(query), [onSearch, query]);
  return <SearchField placeholder={placeholder} value={text} onChangeText={setText} />;
}
