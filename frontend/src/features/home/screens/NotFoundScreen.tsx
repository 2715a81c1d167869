import { router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/ScrollScreen';

export function NotFoundScreen() {
  return (
    <ScrollScreen isCentered>
      <EmptyState
        icon="compass"
        title="We can’t find that page"
        message="The link may be out of date, or the page may have moved."
        action={{ label: 'Go to the feed', onPress: () => router.replace('/') }}
      />
    </ScrollScreen>
  );
}
