import { useEffect, useState } from 'react';

import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { SearchField } from './SearchField';

type DebouncedSearchFieldProps = {
  placeholder: string;
  initialText?: string;
  /** Receives the trimmed text after a pause in typing. Must be stable, such as a state setter. */
  onSearch: (query: string) => void;
};

/** Holds the typed text itself, so that a keystroke does not re-render the list. */
export function DebouncedSearchField({
  placeholder,
  initialText = '',
  onSearch,
}: DebouncedSearchFieldProps) {
  const [text, setText] = useState(initialText);
  const query = useDebouncedValue(text.trim());
  useEffect(() => onSearch(query), [onSearch, query]);
  return <SearchField placeholder={placeholder} value={text} onChangeText={setText} />;
}
