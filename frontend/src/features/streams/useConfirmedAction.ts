import { useConfirm } from '@/components/DialogProvider';
import { showErrorToast, showToast } from '@/components/ToastHost';

import { STREAM_ERROR_MESSAGES } from './errorMessages';

type Confirmation = Parameters<ReturnType<typeof useConfirm>>[0];

interface Mutation {
  mutate: (
    input: void,
    callbacks: { onSuccess: () => void; onError: (error: Error) => void },
  ) => void;
}

/** Returns a function that asks, runs `mutation`, and shows its outcome as a toast. */
export function useConfirmedAction() {
  const confirm = useConfirm();
  return async (
    mutation: Mutation,
    options: Confirmation & { successMessage: string; onSuccess?: () => void },
  ) => {
    const { successMessage, onSuccess, ...confirmation } = options;
    if (await confirm(confirmation)) {
      mutation.mutate(undefined, {
        onSuccess: () => {
          showToast({ type: 'success', message: successMessage });
          onSuccess?.();
        },
        onError: (error) => showErrorToast(error, STREAM_ERROR_MESSAGES),
      });
    }
  };
}
