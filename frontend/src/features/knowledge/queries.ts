import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { fetchAllItems } from '@/api/fetchAllItems';
import { usePagedList } from '@/api/paging';
import { PERSISTED_QUERY } from '@/api/queryClient';
import type { Schemas } from '@/api/types';

export type Article = Schemas['Article'];
export type ArticleSummary = Schemas['ArticleSummary'];
export type ArticleStatus = Schemas['ArticleStatus'];
export type GlossaryEntry = Schemas['GlossaryEntry'];

export const KNOWLEDGE_QUERY_KEY = ['knowledge'] as const;

interface ArticleFilters {
  searchText: string;
  topic?: string;
  status?: ArticleStatus;
}

export function useArticles({ searchText: query, topic, status }: ArticleFilters) {
  return usePagedList({
    queryKey: [...KNOWLEDGE_QUERY_KEY, 'articles', { query, topic, status }],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/articles', { params: { query: { cursor, query, topic, status } }, signal }),
      ),
    isPersisted: query === '',
    keepsPreviousItems: query !== '',
  });
}

export function useTopics() {
  return useQuery({
    queryKey: [...KNOWLEDGE_QUERY_KEY, 'topics'],
    queryFn: ({ signal }) =>
      fetchAllItems((query) =>
        unwrapResponse(api.GET('/article-topics', { params: { query }, signal })),
      ),
    ...PERSISTED_QUERY,
  });
}

export function getArticleQueryKey(id: string) {
  return [...KNOWLEDGE_QUERY_KEY, 'article', id];
}

export function useArticle(id: string) {
  return useQuery({
    queryKey: getArticleQueryKey(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/articles/{id}', { params: { path: { id } }, signal })),
    ...PERSISTED_QUERY,
  });
}

export function useRevisions(id: string) {
  return usePagedList({
    queryKey: [...KNOWLEDGE_QUERY_KEY, 'revisions', id],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/articles/{id}/revisions', {
          params: { path: { id }, query: { cursor } },
          signal,
        }),
      ),
  });
}

export function useRevision(id: string) {
  return useQuery({
    queryKey: [...KNOWLEDGE_QUERY_KEY, 'revision', id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/article-revisions/{id}', { params: { path: { id } }, signal })),
  });
}

export function usePhrasings(id: string) {
  return usePagedList({
    queryKey: [...KNOWLEDGE_QUERY_KEY, 'phrasings', id],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/articles/{id}/phrasings', {
          params: { path: { id }, query: { cursor } },
          signal,
        }),
      ),
  });
}

export function useGlossary() {
  return usePagedList({
    queryKey: [...KNOWLEDGE_QUERY_KEY, 'glossary'],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/glossary-entries', { params: { query: { cursor } }, signal })),
  });
}

export function useUnansweredQuestions() {
  return usePagedList({
    queryKey: [...KNOWLEDGE_QUERY_KEY, 'unanswered'],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/unanswered-questions', { params: { query: { cursor } }, signal })),
  });
}

/** Refetches after a failure too: a conflict means that the cached article is out of date. */
function useKnowledgeMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: KNOWLEDGE_QUERY_KEY }),
  });
}

export function useCreateArticle() {
  return useKnowledgeMutation((body: Schemas['CreateArticleRequest']) =>
    unwrapResponse(api.POST('/articles', { body })),
  );
}

export function useUpdateArticle(id: string) {
  return useKnowledgeMutation((body: Schemas['UpdateArticleRequest']) =>
    unwrapResponse(api.PATCH('/articles/{id}', { params: { path: { id } }, body })),
  );
}

export function useRestoreRevision() {
  return useKnowledgeMutation((id: string) =>
    unwrapResponse(api.POST('/article-revisions/{id}/restore', { params: { path: { id } } })),
  );
}

export function useAddPhrasing(id: string) {
  return useKnowledgeMutation((text: string) =>
    unwrapResponse(
      api.POST('/articles/{id}/phrasings', { params: { path: { id } }, body: { text } }),
    ),
  );
}

export function useRemovePhrasing() {
  return useKnowledgeMutation((id: string) =>
    unwrapResponse(api.DELETE('/phrasings/{id}', { params: { path: { id } } })),
  );
}

export function useSaveGlossaryEntry(id: string, isNew: boolean) {
  return useKnowledgeMutation((terms: string[]) =>
    isNew
      ? unwrapResponse(api.POST('/glossary-entries', { body: { id, terms } }))
      : unwrapResponse(
          api.PUT('/glossary-entries/{id}', { params: { path: { id } }, body: { terms } }),
        ),
  );
}

export function useDeleteGlossaryEntry() {
  return useKnowledgeMutation((id: string) =>
    unwrapResponse(api.DELETE('/glossary-entries/{id}', { params: { path: { id } } })),
  );
}
