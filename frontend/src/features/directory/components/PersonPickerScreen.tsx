import type { ReactNode } from 'react';

import { ListScreen } from '@/components/ListScreen';
import type { ScreenFrameProps } from '@/components/Screen';

import { NO_MATCHES, usePersonPicker, type PersonPickerProps } from '../usePersonPicker';
import { DebouncedSearchField } from './DebouncedSearchField';
import { PersonRow } from './PersonRow';

type PersonPickerScreenProps = PersonPickerProps & ScreenFrameProps & { header?: ReactNode };

/** A whole screen that searches the directory. `toolbar` goes below the search field. */
export function PersonPickerScreen({
  onSelect,
  selectedIds,
  excludedIds,
  filters,
  toolbar,
  ...screenProps
}: PersonPickerScreenProps) {
  const { list, setQuery } = usePersonPicker({ onSelect, excludedIds, filters });
  return (
    <ListScreen
      {...screenProps}
      toolbar={
        <>
          <DebouncedSearchField onSearch={setQuery} />
          {toolbar}
        </>
      }
      list={list}
      isGrouped
      empty={NO_MATCHES}
      renderItem={(profile) => (
        <PersonRow
          profile={profile}
          isChecked={selectedIds?.includes(profile.id)}
          onPress={() => onSelect(profile)}
        />
      )}
    />
  );
}
