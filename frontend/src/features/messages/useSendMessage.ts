import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { showErrorToast } from '@/components/ToastHost';

import { addMessageToThread, conversationKeys } from './cache';
import { MESSAGE_ERROR_MESSAGES } from './errorMessages';
import {
  markSending,
  markSettled,
  removeUnsentMessages,
  useOutbox,
  type UnsentMessage,
} from './outbox';

/** Returns a function that sends a message, or retries it under the same `id`. */
export function useSendMessage(conversationId: string): (message: UnsentMessage) => void {
  const queryClient = useQueryClient();
  const outbox = useOutbox();

  const { mutate } = useMutation({
    // Mutations of one scope run one at a time, so messages arrive in the order of writing.
    scope: { id: `conversation:${conversationId}` },
    mutationFn: ({ id, text, imageUrl }: UnsentMessage) =>
      unwrapResponse(
        api.POST('/conversations/{id}/messages', {
          params: { path: { id: conversationId } },
          body: { id, text, imageUrl },
        }),
      ),
    onMutate: (message) => markSending(outbox, message),
    onSuccess: (message) => {
      addMessageToThread(queryClient, message);
      removeUnsentMessages(outbox, [message]);
      // Joins the reload that the socket event has usually started.
      void queryClient.invalidateQueries(
        { queryKey: conversationKeys.list },
        { cancelRefetch: false },
      );
    },
    onError: (error, { id }) => {
      // The socket event can confirm a message whose response was lost.
      if (outbox.getState().messages.some((message) => message.id === id)) {
        showErrorToast(error, MESSAGE_ERROR_MESSAGES);
      }
      if (hasErrorCode(error, 'recipient_deactivated')) {
        void queryClient.invalidateQueries({ queryKey: conversationKeys.all });
      }
    },
    onSettled: (_message, _error, { id }) => markSettled(outbox, id),
  });
  return mutate;
}
