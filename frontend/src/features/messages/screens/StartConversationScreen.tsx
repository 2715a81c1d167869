import { Redirect, useLocalSearchParams } from 'expo-router';

import { ApiError } from '@/api/errors';
import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryScreen';
import { ScrollScreen } from '@/components/ScrollScreen';

import { MESSAGE_ERROR_MESSAGES } from '../errorMessages';
import { useConversationWith } from '../queries';

/** Replaces itself with the thread, so that a link needs only the person's ID. */
export function StartConversationScreen() {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const query = useConversationWith(profileId);
  const refusal = query.error instanceof ApiError && MESSAGE_ERROR_MESSAGES[query.error.code];

  if (refusal) {
    return (
      <ScrollScreen title="New message" isCentered>
        <EmptyState icon="slash" tone="neutral" title="Not available" message={refusal} />
      </ScrollScreen>
    );
  }
  return (
    <QueryScreen title="New message" query={query}>
      {({ id }) => <Redirect href={`/conversations/${id}`} />}
    </QueryScreen>
  );
}
