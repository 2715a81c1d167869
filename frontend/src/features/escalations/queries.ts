import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { usePagedList } from '@/api/paging';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';
import type { Schemas } from '@/api/types';
import { useRefetchOnFocus } from '@/api/useRefetchOnFocus';
import { KNOWLEDGE_QUERY_KEY } from '@/features/knowledge/queries';

declare module '@/api/socket' {
  interface SocketEvents {
    'escalation:assigned': Schemas['EscalationEvent'];
    'escalation:answered': Schemas['EscalationEvent'];
  }
}

export type Escalation = Schemas['Escalation'];
export type EscalationDetail = Schemas['EscalationDetail'];
export type EscalationStatus = Schemas['EscalationStatus'];

export const ESCALATIONS_QUERY_KEY = ['escalations'] as const;

const DETAILS_QUERY_KEY = [...ESCALATIONS_QUERY_KEY, 'detail'];

function getDetailKey(id: string) {
  return [...DETAILS_QUERY_KEY, id];
}

/** Keeps the escalation queries current while the calling screen is mounted. */
export function useEscalationEvents(): void {
  const queryClient = useQueryClient();
  const refetch = () => void queryClient.invalidateQueries({ queryKey: ESCALATIONS_QUERY_KEY });
  useSocketEvent('escalation:assigned', refetch);
  useSocketEvent('escalation:answered', refetch);
}

export function useInbox(scope: Schemas['InboxScope'], status: EscalationStatus) {
  return usePagedList({
    queryKey: [...ESCALATIONS_QUERY_KEY, 'inbox', scope, status],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/escalations', { params: { query: { cursor, scope, status } }, signal }),
      ),
    isPersisted: true,
  });
}

export function useMyQuestions() {
  return usePagedList({
    queryKey: [...ESCALATIONS_QUERY_KEY, 'requested'],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/me/escalations', { params: { query: { cursor } }, signal })),
    isPersisted: true,
  });
}

export function useEscalation(id: string) {
  // The article that it links to can be published or renamed.
  useRefetchOnFocus(DETAILS_QUERY_KEY);
  return useQuery({
    queryKey: getDetailKey(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/escalations/{id}', { params: { path: { id } }, signal })),
    ...PERSISTED_QUERY,
  });
}

/** Refetches after a failure too: a conflict means that a teammate acted first. */
function useEscalationMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<EscalationDetail>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (escalation) => queryClient.setQueryData(getDetailKey(escalation.id), escalation),
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: ESCALATIONS_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: KNOWLEDGE_QUERY_KEY });
    },
  });
}

export function useReply(id: string) {
  return useEscalationMutation((text: string) =>
    unwrapResponse(
      api.POST('/escalations/{id}/reply', { params: { path: { id } }, body: { text } }),
    ),
  );
}

export function useResolve(id: string) {
  return useEscalationMutation(() =>
    unwrapResponse(api.POST('/escalations/{id}/resolve', { params: { path: { id } } })),
  );
}

export function useReassign(id: string) {
  return useEscalationMutation((body: Schemas['ReassignEscalationRequest']) =>
    unwrapResponse(api.POST('/escalations/{id}/reassign', { params: { path: { id } }, body })),
  );
}

export function useAttachQuestion(id: string) {
  return useEscalationMutation((body: Schemas['AttachQuestionRequest']) =>
    unwrapResponse(api.POST('/escalations/{id}/phrasing', { params: { path: { id } }, body })),
  );
}

export function useDraftArticle(id: string) {
  return useEscalationMutation((body: Schemas['DraftArticleRequest']) =>
    unwrapResponse(api.POST('/escalations/{id}/draft-article', { params: { path: { id } }, body })),
  );
}
