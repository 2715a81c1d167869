import { api, unwrapResponse } from '@/api/client';
import { usePagedList } from '@/api/paging';
import type { Schemas } from '@/api/types';

export type Post = Schemas['Post'];

export const POSTS_QUERY_KEY = ['posts'] as const;

export function usePosts() {
  return usePagedList<Post>({
    queryKey: POSTS_QUERY_KEY,
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/posts', { params: { query: { cursor } }, signal })),
    isPersisted: true,
  });
}
