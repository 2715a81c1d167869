import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { usePagedList } from '@/api/paging';
import type { Schemas } from '@/api/types';
import { useRefetchOnFocus } from '@/api/useRefetchOnFocus';
import type { ListSource } from '@/components/listSource';

export type SearchKind = Schemas['SearchKind'];
export type SearchResult = Schemas['SearchResult'];
export type SearchItem = Schemas['SearchGroup'] | SearchResult;

const SEARCH_QUERY_KEY = ['search'] as const;

/** Lists the groups of all kinds while `kind` is null, and otherwise the results of `kind`. */
export function useSearch(query: string, kind: SearchKind | null): ListSource<SearchItem> {
  // An opened result can be edited or deleted.
  useRefetchOnFocus(SEARCH_QUERY_KEY);
  const overview = useQuery({
    queryKey: [...SEARCH_QUERY_KEY, 'overview', query],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/search', { params: { query: { query } }, signal })),
    placeholderData: keepPreviousData,
    enabled: query !== '' && kind === null,
  });
  const pagedKind = kind ?? 'article';
  const results = usePagedList({
    queryKey: [...SEARCH_QUERY_KEY, 'results', kind, query],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/search/results', {
          params: { query: { kind: pagedKind, query, cursor } },
          signal,
        }),
      ),
    enabled: query !== '' && kind !== null,
  });

  if (query === '') {
    return { items: [] };
  }
  if (kind) {
    return results;
  }
  const groups = overview.data?.groups ?? [];
  const { error, refetch, dataUpdatedAt } = overview;
  // The previous text's empty answer must not be shown as this text's.
  const isPending = overview.isPending || (overview.isPlaceholderData && groups.length === 0);
  return { items: groups, isPending, error, refetch, dataUpdatedAt };
}
