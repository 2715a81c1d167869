import { Button } from '@/components/Button';
import { DebouncedSearchField } from '@/components/DebouncedSearchField';
import { ListGroup } from '@/components/ListGroup';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { Text } from '@/components/Text';

import { SEARCH_PLACEHOLDER, usePersonPicker, type PersonPickerProps } from '../usePersonPicker';
import { PersonRow } from './PersonRow';

// A sheet does not virtualize its rows.
const MAX_ROW_COUNT = 40;

type PersonSheetProps = PersonPickerProps & Omit<SheetProps, 'children' | 'isTall'>;

/** Picks one person and closes, or with `selectedIds` stays open until Done. */
export function PersonSheet({ isOpen, title, subtitle, ...pickerProps }: PersonSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={pickerProps.onClose} title={title} subtitle={subtitle} isTall>
      <PersonSheetContent {...pickerProps} />
    </Sheet>
  );
}

function PersonSheetContent(props: PersonPickerProps & Pick<SheetProps, 'onClose'>) {
  const { onSelect, onClose, selectedIds } = props;
  const { list, setQuery, empty } = usePersonPicker(props);
  return (
    <>
      <DebouncedSearchField placeholder={SEARCH_PLACEHOLDER} onSearch={setQuery} />
      {selectedIds && (
        <Button
          label={`Done (${selectedIds.length} selected)`}
          accessibilityLabel="Done"
          variant="tonal"
          size="compact"
          onPress={onClose}
        />
      )}
      <ListGroup>
        {list.items.slice(0, MAX_ROW_COUNT).map((profile) => (
          <PersonRow
            key={profile.id}
            profile={profile}
            isChecked={selectedIds?.includes(profile.id)}
            onPress={() => {
              if (!selectedIds) {
                onClose();
              }
              onSelect(profile);
            }}
          />
        ))}
      </ListGroup>
      {list.items.length === 0 && (
        <ListPlaceholder list={list} empty={empty} skeletonVariant="rows" />
      )}
      {(list.hasNextPage || list.items.length > MAX_ROW_COUNT) && (
        <Text variant="caption" tone="muted" align="center">
          Search to find someone else.
        </Text>
      )}
    </>
  );
}
