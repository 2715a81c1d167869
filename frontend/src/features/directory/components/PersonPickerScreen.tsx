import type { ReactNode } from 'react';

import { DebouncedSearchField } from '@/components/DebouncedSearchField';
import { ListScreen } from '@/components/ListScreen';
import type { ScreenFrameProps } from '@/components/Screen';

import { SEARCH_PLACEHOLDER, usePersonPicker, type PersonPickerProps } from '../usePersonPicker';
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
  const { list, setQuery, empty } = usePersonPicker({ onSelect, excludedIds, filters });
  return (
    <ListScreen
      {...screenProps}
      toolbar={
        <>
          <DebouncedSearchField placeholder={SEARCH_PLACEHOLDER} onSearch={setQuery} />
          {toolbar}
        </>
      }
      list={list}
      isGrouped
      empty={empty}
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
