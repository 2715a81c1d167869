import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';

import { showFeedError } from './errorMessages';
import { applyVote, mergePollResults } from './poll';
import { applyOverRunningLoads, updateCachedPost, type Post } from './postCache';
import { refreshPost, type RsvpStatus } from './queries';

interface ResponseOptions<Choice, State> {
  kind: 'vote' | 'rsvp' | 'reaction';
  sendChoice: (choice: Choice) => Promise<State>;
  /** The expected result, shown until the server answers. */
  applyChoice: (post: Post, choice: Choice) => Post;
  /** Takes the server's answer, or on failure the post as it was before the choice. */
  applyState: (post: Post, state: State | Post) => Post;
}

function useOptimisticResponse<Choice, State>(
  post: Post,
  { kind, sendChoice, applyChoice, applyState }: ResponseOptions<Choice, State>,
) {
  const queryClient = useQueryClient();
  const mutationKey = [kind, post.id];

  function saveState(state: State | Post) {
    updateCachedPost(queryClient, post.id, (cachedPost) => applyState(cachedPost, state));
  }

  const { mutate } = useMutation({
    mutationKey,
    // Sends quick successive taps in order, so that the last one wins on the server too.
    scope: { id: mutationKey.join() },
    mutationFn: sendChoice,
    onMutate: (choice) => {
      updateCachedPost(queryClient, post.id, (cachedPost) => applyChoice(cachedPost, choice));
      return post;
    },
    onSuccess: (state) => {
      const hasLaterChoice = queryClient.isMutating({ mutationKey }) > 1;
      if (!hasLaterChoice) {
        applyOverRunningLoads(queryClient, () => saveState(state));
      }
    },
    onError: (error, _choice, previousPost) => {
      if (previousPost) {
        saveState(previousPost);
      }
      showFeedError(error);
      refreshPost(queryClient, post.id);
    },
  });
  return mutate;
}

export function useVote(post: Post) {
  const params = { path: { id: post.id } };
  return useOptimisticResponse(post, {
    kind: 'vote',
    sendChoice: (optionId: string) =>
      unwrapResponse(api.PUT('/posts/{id}/vote', { params, body: { optionId } })),
    applyChoice: applyVote,
    applyState: (cachedPost, state) => ({
      ...mergePollResults(cachedPost, state),
      myOptionId: state.myOptionId,
    }),
  });
}

function applyRsvp(post: Post, status: RsvpStatus): Post {
  const getDifference = (countedStatus: RsvpStatus) =>
    Number(status === countedStatus) - Number(post.myRsvp === countedStatus);
  return {
    ...post,
    myRsvp: status,
    goingCount: post.goingCount + getDifference('going'),
    maybeCount: post.maybeCount + getDifference('maybe'),
  };
}

export function useRsvp(post: Post) {
  const params = { path: { id: post.id } };
  return useOptimisticResponse(post, {
    kind: 'rsvp',
    sendChoice: (status: RsvpStatus) =>
      unwrapResponse(api.PUT('/posts/{id}/rsvp', { params, body: { status } })),
    applyChoice: applyRsvp,
    applyState: (cachedPost, { myRsvp, goingCount, maybeCount }) => ({
      ...cachedPost,
      myRsvp,
      goingCount,
      maybeCount,
    }),
  });
}

export function useReaction(post: Post) {
  const params = { path: { id: post.id } };
  return useOptimisticResponse(post, {
    kind: 'reaction',
    sendChoice: (hasReacted: boolean) =>
      unwrapResponse(
        hasReacted
          ? api.PUT('/posts/{id}/reaction', { params })
          : api.DELETE('/posts/{id}/reaction', { params }),
      ),
    applyChoice: (cachedPost, hasReacted) => ({
      ...cachedPost,
      hasReacted,
      reactionCount: cachedPost.reactionCount + Number(hasReacted) - Number(cachedPost.hasReacted),
    }),
    applyState: (cachedPost, { hasReacted, reactionCount }) => ({
      ...cachedPost,
      hasReacted,
      reactionCount,
    }),
  });
}
