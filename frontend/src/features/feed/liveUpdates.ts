import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useSocketEvent } from '@/api/socket';
import type { Schemas } from '@/api/types';

import { mergePollResults } from './poll';
import {
  applyOverRunningLoads,
  findFeedPost,
  getPostQueryKey,
  removeCachedPost,
  updateCachedPost,
  type Post,
} from './postCache';
import { refreshPost } from './queries';

declare module '@/api/socket' {
  interface SocketEvents {
    'poll:update': Schemas['PollUpdate'];
    'post:created': Schemas['PostEvent'];
    'post:deleted': Schemas['PostEvent'];
  }
}

const CLOSE_RECHECK_INTERVAL_MS = 15_000;
// Allows for a device clock that is slightly ahead.
const CLOSE_MARGIN_MS = 500;
// A longer delay overflows setTimeout.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Applies other people's votes and deletions to the cache. Two screens may both call it. */
export function usePostEvents(): void {
  const queryClient = useQueryClient();

  useSocketEvent('poll:update', ({ postId, ...results }) => {
    const post =
      findFeedPost(queryClient, postId) ?? queryClient.getQueryData<Post>(getPostQueryKey(postId));
    if (!post) {
      return;
    }
    // New option IDs mean an edit, which may also have changed the question.
    if (post.pollOptions[0]?.id !== results.pollOptions[0]?.id) {
      refreshPost(queryClient, postId);
      return;
    }
    applyOverRunningLoads(queryClient, () =>
      updateCachedPost(queryClient, postId, (cachedPost) => mergePollResults(cachedPost, results)),
    );
  });
  useSocketEvent('post:deleted', ({ postId }) => removeCachedPost(queryClient, postId));
}

/** True while a post that was published since the feed loaded is missing from `posts`. */
export function useHasNewPosts(posts: readonly Post[]): boolean {
  const [newPostIds, setNewPostIds] = useState<string[]>([]);
  useSocketEvent('post:created', ({ postId }) => setNewPostIds((ids) => [...ids, postId]));
  useSocketEvent('post:deleted', ({ postId }) =>
    setNewPostIds((ids) => ids.filter((id) => id !== postId)),
  );
  const newestPostId = newPostIds.at(-1);
  return newestPostId !== undefined && !posts.some((post) => post.id === newestPostId);
}

/** From the close time on, asks the server, whose clock decides, until it reports the close. */
export function usePollCloseCheck({ id, pollClosesAt, isPollClosed }: Post): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    if (isPollClosed || !pollClosesAt) {
      return undefined;
    }
    const delayMs = Math.min(
      Date.parse(pollClosesAt) + CLOSE_MARGIN_MS - Date.now(),
      MAX_TIMER_DELAY_MS,
    );
    let timer = setTimeout(checkPoll, Math.max(delayMs, 0));
    function checkPoll() {
      refreshPost(queryClient, id);
      timer = setTimeout(checkPoll, CLOSE_RECHECK_INTERVAL_MS);
    }
    return () => clearTimeout(timer);
  }, [queryClient, id, pollClosesAt, isPollClosed]);
}
