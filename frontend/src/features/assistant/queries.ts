import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { updatePagedItem, usePagedList, type PagedData } from '@/api/paging';
import { useSocketEvent } from '@/api/socket';
import type { Schemas } from '@/api/types';
import { useRefetchOnFocus } from '@/api/useRefetchOnFocus';
import { showErrorToast } from '@/components/ToastHost';
import { BOOKINGS_QUERY_KEY } from '@/features/bookings/queries';
import { ESCALATIONS_QUERY_KEY } from '@/features/escalations/queries';

import { openChat, useChatStore } from './chatStore';

export type Turn = Schemas['AssistantTurn'];
/** `id` becomes the ID of the answer, so a retry never asks twice. */
export type Question = { id: string; text: string };

export const MAX_QUESTION_LENGTH = 2000;

const SESSIONS_KEY = ['assistant', 'sessions'] as const;
const TURNS_KEY = ['assistant', 'turns'] as const;

export function useSessions() {
  return usePagedList({
    queryKey: SESSIONS_KEY,
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/assistant/sessions', { params: { query: { cursor } }, signal })),
    isPersisted: true,
  });
}

/** The turns of the open chat, latest first. */
export function useTurns() {
  const { sessionId, hasTurns } = useChatStore();
  const queryClient = useQueryClient();
  // Other screens cancel bookings and answer escalations that the turns show.
  useRefetchOnFocus(TURNS_KEY);
  useSocketEvent(
    'escalation:answered',
    () => void queryClient.invalidateQueries({ queryKey: TURNS_KEY }),
  );

  const list = usePagedList({
    queryKey: [...TURNS_KEY, sessionId],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/assistant/sessions/{id}/turns', {
          params: { path: { id: sessionId }, query: { cursor } },
          signal,
        }),
      ),
    enabled: hasTurns,
    isPersisted: hasTurns,
  });
  return { ...list, isPending: hasTurns && list.isPending };
}

/** The question's row stands in for the server's until the next refetch. */
function addExchange(queryClient: QueryClient, question: Question, answer: Turn) {
  const questionTurn: Turn = {
    ...answer,
    id: `${answer.id}:question`,
    role: 'user',
    text: question.text,
  };
  queryClient.setQueryData<PagedData<Turn>>([...TURNS_KEY, answer.sessionId], (data) => {
    const [firstPage = { items: [], nextCursor: null }, ...olderPages] = data?.pages ?? [];
    if (firstPage.items.some((turn) => turn.id === answer.id)) {
      return data;
    }
    // The server stores a question before a slow answer, so a refetch may already have it.
    const [latestTurn, ...earlierTurns] = firstPage.items;
    const isQuestionListed = latestTurn?.role === 'user' && latestTurn.text === question.text;
    const items = [answer, questionTurn, ...(isQuestionListed ? earlierTurns : firstPage.items)];
    return {
      pages: [{ ...firstPage, items }, ...olderPages],
      pageParams: data?.pageParams ?? [undefined],
    };
  });
}

export function useAskQuestion() {
  const { sessionId, hasTurns } = useChatStore();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: Question) => {
      if (!hasTurns) {
        await unwrapResponse(api.POST('/assistant/sessions', { body: { id: sessionId } }));
      }
      return unwrapResponse(
        api.POST('/assistant/sessions/{id}/turns', { params: { path: { id: sessionId } }, body }),
      );
    },
    onSuccess: async (answer, question) => {
      await queryClient.cancelQueries({ queryKey: [...TURNS_KEY, answer.sessionId] });
      addExchange(queryClient, question, answer);
      if (useChatStore.getState().sessionId === answer.sessionId) {
        openChat(answer.sessionId);
      }
      void queryClient.invalidateQueries({ queryKey: SESSIONS_KEY });
      if (answer.escalation) {
        void queryClient.invalidateQueries({ queryKey: ESCALATIONS_QUERY_KEY });
      }
    },
  });
}

function updateTurn(queryClient: QueryClient, id: string, changes: Partial<Turn>) {
  updatePagedItem<Turn>(queryClient, TURNS_KEY, id, (turn) => ({ ...turn, ...changes }));
}

export function useRateTurn({ id, rating: currentRating }: Turn) {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: `rating:${id}` },
    mutationFn: (rating: Turn['rating']) =>
      unwrapResponse(
        api.PUT('/assistant/turns/{id}/rating', { params: { path: { id } }, body: { rating } }),
      ),
    onMutate: (rating) => {
      updateTurn(queryClient, id, { rating });
      return { rating: currentRating };
    },
    onSuccess: ({ rating }) => updateTurn(queryClient, id, { rating }),
    onError: (error, _rating, previousValues = { rating: null }) => {
      updateTurn(queryClient, id, previousValues);
      showErrorToast(error);
    },
  });
}

export function useEscalateTurn(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.POST('/assistant/turns/{id}/escalation', { params: { path: { id } } })),
    onSuccess: ({ escalation }) => {
      updateTurn(queryClient, id, { escalation });
      void queryClient.invalidateQueries({ queryKey: ESCALATIONS_QUERY_KEY });
    },
    onError: (error) => showErrorToast(error),
  });
}

export function useConfirmBooking(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.POST('/assistant/turns/{id}/booking', { params: { path: { id } } })),
    onSuccess: ({ booking }) => {
      updateTurn(queryClient, id, { booking });
      void queryClient.invalidateQueries({ queryKey: BOOKINGS_QUERY_KEY });
    },
  });
}
