import { router } from 'expo-router';

import { ListScreen } from '@/components/ListScreen';

import { DraftCard } from '../components/DraftCard';
import { useDrafts } from '../queries';

function openCopyForm() {
  router.push('/assistant/listing');
}

export function DraftsScreen() {
  return (
    <ListScreen
      title="My drafts"
      list={useDrafts()}
      renderItem={(draft) => <DraftCard draft={draft} />}
      floatingAction={{ accessibilityLabel: 'Write new copy', onPress: openCopyForm }}
      empty={{
        icon: 'edit-3',
        title: 'No drafts yet',
        message: 'Ask the assistant for listing, social or email copy, and save it here.',
        action: { label: 'Write copy', onPress: openCopyForm },
      }}
    />
  );
}
