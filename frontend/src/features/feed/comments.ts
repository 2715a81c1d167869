import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { api, unwrapResponse } from '@/api/client';
import { createId } from '@/api/createId';
import { removePagedItem, updatePagedItem, usePagedList, type PagedData } from '@/api/paging';
import type { Schemas } from '@/api/types';

import { showFeedError } from './errorMessages';
import { applyOverRunningLoads, getPostQueryKey } from './postCache';
import { refreshPost } from './queries';

export type Comment = Schemas['Comment'];

export const MAX_COMMENT_LENGTH = 2000;

function getCommentsQueryKey(postId: string) {
  return [...getPostQueryKey(postId), 'comments'] as const;
}

export function useComments(id: string) {
  return usePagedList<Comment>({
    queryKey: getCommentsQueryKey(id),
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/posts/{id}/comments', { params: { path: { id }, query: { cursor } }, signal }),
      ),
  });
}

/** Only the last page takes it. Until that page has loaded, paging brings the comment instead. */
function appendComment(queryClient: QueryClient, comment: Comment): void {
  queryClient.setQueryData<PagedData<Comment>>(getCommentsQueryKey(comment.postId), (data) => {
    if (!data || data.pages.some((page) => page.items.some(({ id }) => id === comment.id))) {
      return data;
    }
    const pages = data.pages.map((page) =>
      page.nextCursor ? page : { ...page, items: [...page.items, comment] },
    );
    return { ...data, pages };
  });
}

/** `sendComment` resolves to false after a failure, which it has shown. */
export function useSendComment(postId: string) {
  const queryClient = useQueryClient();
  // Sending the same text again repeats the ID, in case the failed request did arrive.
  const failedRequestRef = useRef<{ id: string; body: string }>(null);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (body: { id: string; body: string }) =>
      unwrapResponse(api.POST('/posts/{id}/comments', { params: { path: { id: postId } }, body })),
    onSuccess: (comment) => {
      failedRequestRef.current = null;
      applyOverRunningLoads(queryClient, () => appendComment(queryClient, comment));
      refreshPost(queryClient, postId);
    },
    onError: (error, request) => {
      failedRequestRef.current = request;
      showFeedError(error);
    },
  });

  function sendComment(body: string): Promise<boolean> {
    const failedRequest = failedRequestRef.current;
    const id = failedRequest?.body === body ? failedRequest.id : createId();
    return mutateAsync({ id, body }).then(
      () => true,
      () => false,
    );
  }

  return { sendComment, isSending: isPending };
}

export function useUpdateComment({ id, postId }: Comment) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: string) =>
      unwrapResponse(api.PATCH('/comments/{id}', { params: { path: { id } }, body: { body } })),
    onSuccess: (comment) =>
      updatePagedItem(queryClient, getCommentsQueryKey(postId), id, () => comment),
    onError: showFeedError,
  });
}

export function useDeleteComment() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }: Comment) =>
      unwrapResponse(api.DELETE('/comments/{id}', { params: { path: { id } } })),
    onSuccess: (_result, { id, postId }) => {
      removePagedItem(queryClient, getCommentsQueryKey(postId), id);
      refreshPost(queryClient, postId);
    },
    onError: showFeedError,
  });
}
