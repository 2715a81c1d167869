import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { PERSISTED_QUERY } from './queryClient';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedData<Item> = InfiniteData<Page<Item>, string | undefined>;

interface PagedListOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (request: { cursor: string | undefined; signal: AbortSignal }) => Promise<Page<Item>>;
  /** Keeps the first page for offline use. */
  isPersisted?: boolean;
  /** Shows the previous items while a new `queryKey` loads, as a search does. */
  keepsPreviousItems?: boolean;
  enabled?: boolean;
}

export interface PagedList<Item> {
  items: Item[];
  /** True until the first page or its error arrives. */
  isPending: boolean;
  /** The last failure. Cached `items` remain beside it. */
  error: Error | null;
  /** Epoch milliseconds of the last successful load; 0 before it. */
  dataUpdatedAt: number;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  /** Does nothing on the last page or while the next one loads. */
  loadNextPage: () => void;
  /** Reloads from the first page, and resolves when that has succeeded or failed. */
  refetch: () => Promise<unknown>;
}

/** Loads a route that answers `{items, nextCursor}`. */
export function usePagedList<Item>({
  queryKey,
  fetchPage,
  isPersisted = false,
  keepsPreviousItems = false,
  enabled = true,
}: PagedListOptions<Item>): PagedList<Item> {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery<Page<Item>, Error, PagedData<Item>, QueryKey, string | undefined>({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam, signal }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    enabled,
    ...(isPersisted && PERSISTED_QUERY),
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  async function fetchNextPage() {
    // Starting during a refetch would cancel it and keep stale pages, so wait for it first.
    if (queryClient.isFetching({ queryKey, exact: true })) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  const { hasNextPage, isFetchingNextPage } = query;
  return {
    items,
    isPending: query.isPending,
    error: query.error,
    dataUpdatedAt: query.dataUpdatedAt,
    hasNextPage,
    isFetchingNextPage,
    isFetchNextPageError: query.isFetchNextPageError,
    loadNextPage: () => {
      if (hasNextPage && !isFetchingNextPage) {
        void fetchNextPage();
      }
    },
    refetch: query.refetch,
  };
}

/** Rewrites each page's items in every paged list whose key starts with `queryKey`. */
export function updatePagedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<PagedData<Item>>(
    // The prefix can also match a feature's detail queries.
    { queryKey, predicate: ({ state }) => state.data instanceof Object && 'pages' in state.data },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          items: updateItems(page.items, index),
        })),
      },
  );
}

export function updatePagedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
  updateItem: (item: Item) => Item,
): void {
  updatePagedItems<Item>(queryClient, queryKey, (items) =>
    items.map((item) => (item.id === id ? updateItem(item) : item)),
  );
}

export function removePagedItem(queryClient: QueryClient, queryKey: QueryKey, id: string): void {
  updatePagedItems<{ id: string }>(queryClient, queryKey, (items) =>
    items.filter((item) => item.id !== id),
  );
}

/** Puts `newItem` first, replacing any item with its `id`. */
export function prependPagedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  newItem: Item,
): void {
  updatePagedItems<Item>(queryClient, queryKey, (items, pageIndex) => {
    const otherItems = items.filter((item) => item.id !== newItem.id);
    return pageIndex === 0 ? [newItem, ...otherItems] : otherItems;
  });
}
