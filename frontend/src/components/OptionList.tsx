import { useState } from 'react';

import { normalizeText } from '@/lib/text';

import { ChoiceRow } from './ChoiceRow';
import { EmptyState } from './EmptyState';
import { ListGroup } from './ListGroup';
import type { Option } from './option';
import { SearchField } from './SearchField';
import { Text } from './Text';

export const MAX_UNSEARCHED_OPTION_COUNT = 7;
const MAX_RENDERED_OPTION_COUNT = 50;

type OptionListProps<Value> = {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** Radio rows, with a search that ignores case and accents once the list is long. */
export function OptionList<Value>({ options, value, onChange }: OptionListProps<Value>) {
  const [searchText, setSearchText] = useState('');
  const searchTerm = normalizeText(searchText.trim());
  const matchingOptions = options.filter(({ label, description = '' }) =>
    normalizeText(`${label} ${description}`).includes(searchTerm),
  );

  return (
    <>
      {options.length > MAX_UNSEARCHED_OPTION_COUNT && (
        <SearchField placeholder="Search" value={searchText} onChangeText={setSearchText} />
      )}
      <ListGroup>
        {matchingOptions.slice(0, MAX_RENDERED_OPTION_COUNT).map((option) => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ListGroup>
      {matchingOptions.length > MAX_RENDERED_OPTION_COUNT && (
        <Text variant="caption" tone="muted" align="center">
          Search to find the other {matchingOptions.length - MAX_RENDERED_OPTION_COUNT}.
        </Text>
      )}
      {matchingOptions.length === 0 && (
        <EmptyState
          icon="search"
          title={searchTerm ? 'No matches' : 'Nothing to choose from yet'}
        />
      )}
    </>
  );
}
