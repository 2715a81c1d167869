import type { QueryClient } from '@tanstack/react-query';

import { removePagedItem, updatePagedItem, type PagedData } from '@/api/paging';
import type { Schemas } from '@/api/types';

export type Post = Schemas['Post'];

const POSTS_QUERY_KEY = ['posts'] as const;
export const FEED_QUERY_KEY = [...POSTS_QUERY_KEY, 'feed'] as const;

/** Also the prefix of the keys of the post's comments, attendees and revisions. */
export function getPostQueryKey(postId: string) {
  return [...POSTS_QUERY_KEY, 'detail', postId] as const;
}

export function findFeedPost(queryClient: QueryClient, postId: string): Post | undefined {
  const feed = queryClient.getQueryData<PagedData<Post>>(FEED_QUERY_KEY);
  return feed?.pages.flatMap((page) => page.items).find((post) => post.id === postId);
}

export function updateCachedPost(
  queryClient: QueryClient,
  postId: string,
  updatePost: (post: Post) => Post,
): void {
  updatePagedItem(queryClient, FEED_QUERY_KEY, postId, updatePost);
  queryClient.setQueryData<Post>(getPostQueryKey(postId), (post) => post && updatePost(post));
}

/** Runs the idempotent `updateCache` now, and again after loads in flight have overwritten it. */
export function applyOverRunningLoads(queryClient: QueryClient, updateCache: () => void): void {
  updateCache();
  const runningLoads = { queryKey: POSTS_QUERY_KEY, fetchStatus: 'fetching' } as const;
  if (queryClient.isFetching(runningLoads)) {
    void queryClient.refetchQueries(runningLoads, { cancelRefetch: false }).then(updateCache);
  }
}

export function removeCachedPost(queryClient: QueryClient, postId: string): void {
  const queryKey = getPostQueryKey(postId);
  applyOverRunningLoads(queryClient, () => removePagedItem(queryClient, FEED_QUERY_KEY, postId));
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  // An open screen gets a 404 and says that the post is gone.
  void queryClient.invalidateQueries({ queryKey });
}
