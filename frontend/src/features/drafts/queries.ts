import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { prependPagedItem, removePagedItem, usePagedList, type PagedData } from '@/api/paging';
import type { Schemas } from '@/api/types';

export type Draft = Schemas['Draft'];

export const MAX_DRAFT_LENGTH = 5000;

const LIST_KEY = ['drafts', 'list'] as const;

function getDetailKey(id: string) {
  return ['drafts', 'detail', id];
}

export function useDrafts() {
  return usePagedList({
    queryKey: LIST_KEY,
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/drafts', { params: { query: { cursor } }, signal })),
    isPersisted: true,
  });
}

/** Starts from the list's copy, so that a draft opens offline. */
export function useDraft(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDetailKey(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/drafts/{id}', { params: { path: { id } }, signal })),
    initialData: () =>
      queryClient
        .getQueryData<PagedData<Draft>>(LIST_KEY)
        ?.pages.flatMap((page) => page.items)
        .find((draft) => draft.id === id),
  });
}

function useCacheDraft() {
  const queryClient = useQueryClient();
  return (draft: Draft) => {
    queryClient.setQueryData(getDetailKey(draft.id), draft);
    prependPagedItem(queryClient, LIST_KEY, draft);
  };
}

export function useCreateDraft() {
  return useMutation({
    mutationFn: (body: Schemas['CreateDraftRequest']) =>
      unwrapResponse(api.POST('/drafts', { body })),
    onSuccess: useCacheDraft(),
  });
}

export function useUpdateDraft(id: string) {
  return useMutation({
    mutationFn: (body: Schemas['DraftTextRequest']) =>
      unwrapResponse(api.PATCH('/drafts/{id}', { params: { path: { id } }, body })),
    onSuccess: useCacheDraft(),
  });
}

export function useDeleteDraft(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/drafts/{id}', { params: { path: { id } } })),
    onSuccess: () => {
      removePagedItem(queryClient, LIST_KEY, id);
      queryClient.removeQueries({ queryKey: getDetailKey(id) });
    },
  });
}

export function useWordingCheck(text: string) {
  return useQuery({
    queryKey: ['wording-checks', text],
    queryFn: ({ signal }) =>
      unwrapResponse(api.POST('/wording-checks', { body: { text }, signal })),
    enabled: text !== '' && text.length <= MAX_DRAFT_LENGTH,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
