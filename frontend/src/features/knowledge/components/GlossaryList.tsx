import { useState } from 'react';

import { createId } from '@/api/createId';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import type { ScreenFrameProps } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

import { useGlossary, type GlossaryEntry } from '../queries';
import { GlossaryEntryForm } from './GlossaryEntryForm';

export function GlossaryList(frameProps: ScreenFrameProps) {
  const glossary = useGlossary();
  const [editedEntry, setEditedEntry] = useState<GlossaryEntry>();
  const openNewEntry = () => setEditedEntry({ id: createId(), terms: [] });
  const closeSheet = () => setEditedEntry(undefined);

  return (
    <>
      <ListScreen
        {...frameProps}
        header={
          <Text variant="bodySmall" tone="muted">
            The assistant already knows common real estate terms. Add your brokerage’s own words for
            things.
          </Text>
        }
        list={glossary}
        isGrouped
        renderItem={(entry) => (
          <ListItem
            icon="repeat"
            title={entry.terms[0] ?? ''}
            subtitle={`Same as ${entry.terms.slice(1).join(', ')}`}
            onPress={() => setEditedEntry(entry)}
          />
        )}
        empty={{
          icon: 'repeat',
          title: 'No terms yet',
          message: 'For example, tell it that “TC” means “transaction coordinator”.',
          action: { label: 'Add the first terms', onPress: openNewEntry },
        }}
        floatingAction={{ accessibilityLabel: 'Add terms', onPress: openNewEntry }}
      />
      {editedEntry && (
        <Sheet title="Glossary terms" isOpen onClose={closeSheet}>
          <GlossaryEntryForm entry={editedEntry} onDone={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
