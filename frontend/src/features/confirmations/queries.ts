import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { showErrorToast } from '@/components/ToastHost';

export type MustReadState = Schemas['MustReadState'];

export interface MustReadCallbacks {
  /** Stores the new state in the cached post or article. */
  onChange: (state: MustReadState) => void;
  /** Reloads the post or article after a refusal, which means that it has changed. */
  onRefresh: () => void;
}

/** The prefix of every query that a confirmation or a license affects. */
export const COMPLIANCE_QUERY_KEY = ['compliance'] as const;

const ERROR_MESSAGES = {
  revision_outdated: 'This was just edited. Read the new version, then confirm.',
  not_found: 'This no longer needs confirmation.',
};

function useMustReadMutation(
  mutationFn: () => Promise<MustReadState>,
  { onChange, onRefresh }: MustReadCallbacks,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (state) => {
      onChange(state);
      void queryClient.invalidateQueries({ queryKey: COMPLIANCE_QUERY_KEY });
    },
    onError: (error) => {
      showErrorToast(error, ERROR_MESSAGES);
      onRefresh();
    },
  });
}

export function useConfirmReading(id: string, revision: number, callbacks: MustReadCallbacks) {
  return useMustReadMutation(
    () =>
      unwrapResponse(
        api.PUT('/must-reads/{id}/confirmation', { params: { path: { id } }, body: { revision } }),
      ),
    callbacks,
  );
}

export function useRenewRequest(id: string, callbacks: MustReadCallbacks) {
  return useMustReadMutation(
    () => unwrapResponse(api.POST('/must-reads/{id}/renewal', { params: { path: { id } } })),
    callbacks,
  );
}
