import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { removePagedItem, updatePagedItem, usePagedList } from '@/api/paging';
import type { Schemas } from '@/api/types';

import { showFeedError } from './errorMessages';
import {
  FEED_QUERY_KEY,
  findFeedPost,
  getPostQueryKey,
  removeCachedPost,
  updateCachedPost,
  type Post,
} from './postCache';

export type RsvpStatus = Schemas['RsvpStatus'];

export function usePosts() {
  return usePagedList<Post>({
    queryKey: FEED_QUERY_KEY,
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/posts', { params: { query: { cursor } }, signal })),
    isPersisted: true,
  });
}

/** Each load also updates or removes the post's row in the feed. */
function getPostQueryOptions(id: string) {
  return queryOptions({
    queryKey: getPostQueryKey(id),
    queryFn: async ({ client, signal }) => {
      try {
        const post = await unwrapResponse(
          api.GET('/posts/{id}', { params: { path: { id } }, signal }),
        );
        updatePagedItem(client, FEED_QUERY_KEY, id, () => post);
        return post;
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          removePagedItem(client, FEED_QUERY_KEY, id);
        }
        throw error;
      }
    },
  });
}

/** Starts from the feed's copy, so that a post opens at once and offline. */
export function usePost(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    ...getPostQueryOptions(id),
    initialData: () => findFeedPost(queryClient, id),
    initialDataUpdatedAt: () => queryClient.getQueryState(FEED_QUERY_KEY)?.dataUpdatedAt,
  });
}

/** Never answers from a cache: an edit must start from the latest revision. */
export function useLatestPost(id: string) {
  return useQuery({
    queryKey: [...getPostQueryKey(id), 'latest'],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/posts/{id}', { params: { path: { id } }, signal })),
    gcTime: 0,
  });
}

export function refreshPost(queryClient: QueryClient, id: string): void {
  void queryClient.prefetchQuery(getPostQueryOptions(id));
}

export function useAttendees(id: string, status: RsvpStatus) {
  return usePagedList<Schemas['PersonSummary']>({
    queryKey: [...getPostQueryKey(id), 'attendees', status],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/posts/{id}/attendees', {
          params: { path: { id }, query: { cursor, status } },
          signal,
        }),
      ),
  });
}

export function usePostRevisions(id: string) {
  return usePagedList<Schemas['PostRevision']>({
    queryKey: [...getPostQueryKey(id), 'revisions'],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/posts/{id}/revisions', { params: { path: { id }, query: { cursor } }, signal }),
      ),
  });
}

export function useCreatePost(onCreated: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['CreatePostRequest']) =>
      unwrapResponse(api.POST('/posts', { body })),
    onSuccess: () => {
      onCreated();
      void queryClient.invalidateQueries({ queryKey: FEED_QUERY_KEY });
    },
  });
}

export function useUpdatePost(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['UpdatePostRequest']) =>
      unwrapResponse(api.PATCH('/posts/{id}', { params: { path: { id } }, body })),
    onSuccess: (post) => {
      updateCachedPost(queryClient, id, () => post);
      // Pinning changes the order.
      void queryClient.invalidateQueries({ queryKey: FEED_QUERY_KEY });
    },
  });
}

export function useDeletePost(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/posts/{id}', { params: { path: { id } } })),
    onSuccess: () => removeCachedPost(queryClient, id),
    onError: showFeedError,
  });
}
