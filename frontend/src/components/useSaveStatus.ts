import { useQueryClient } from '@tanstack/react-query';

import type { SaveStatus } from './useDiscardGuard';

export type SaveMutation = { isPending: boolean; submittedAt?: number };

/** Returns the `getSaveStatus` of `useDiscardGuard` for a screen that `mutation` saves. */
export function useSaveStatus({ isPending, submittedAt }: SaveMutation): () => SaveStatus {
  const queryClient = useQueryClient();

  return function getSaveStatus() {
    if (!isPending) {
      return 'unsaved';
    }
    // `isPending` is from the last render, so it is still true when `onSuccess` navigates.
    const pendingCount = queryClient.isMutating({
      predicate: ({ state }) => state.submittedAt === submittedAt,
    });
    return pendingCount > 0 ? 'saving' : 'saved';
  };
}
