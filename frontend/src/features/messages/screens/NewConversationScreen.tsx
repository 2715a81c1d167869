import { router } from 'expo-router';

import { useCurrentProfile } from '@/api/session';
import { PersonPickerScreen } from '@/features/directory/components/PersonPickerScreen';

export function NewConversationScreen() {
  const profile = useCurrentProfile();
  return (
    <PersonPickerScreen
      title="New message"
      excludedIds={[profile.id]}
      onSelect={({ id }) => router.replace(`/conversations/with/${id}`)}
    />
  );
}
