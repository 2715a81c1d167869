import { createProfile } from '@/testing/createProfile';

import type { Comment } from '../comments';
import type { Post } from '../postCache';

const AUTHOR = createProfile({ id: 'author-1', name: 'Dana Whitfield' });

export function createPost(overrides: Partial<Post> = {}): Post {
  return {
    id: 'post-1',
    type: 'update',
    author: AUTHOR,
    authorId: AUTHOR.id,
    body: 'Lockboxes are back in stock.',
    imageUrl: null,
    pinned: false,
    eventStart: null,
    eventEnd: null,
    location: null,
    myRsvp: null,
    goingCount: 0,
    maybeCount: 0,
    pollOptions: [],
    pollClosesAt: null,
    pollVersion: 0,
    isPollClosed: false,
    myOptionId: null,
    hasReacted: false,
    reactionCount: 0,
    commentCount: 0,
    mustRead: null,
    revision: 1,
    createdAt: '2026-01-05T15:00:00Z',
    editedAt: null,
    ...overrides,
  };
}

export function createPollOptions(mondayCount: number, fridayCount: number) {
  return [
    { id: 'monday', label: 'Monday', position: 0, voteCount: mondayCount },
    { id: 'friday', label: 'Friday', position: 1, voteCount: fridayCount },
  ];
}

export function createPoll(overrides: Partial<Post> = {}): Post {
  return createPost({
    type: 'poll',
    body: 'Which day suits you?',
    pollOptions: createPollOptions(1, 0),
    pollClosesAt: '2100-01-01T00:00:00Z',
    pollVersion: 1,
    ...overrides,
  });
}

export function createComment(overrides: Partial<Comment> = {}): Comment {
  return {
    id: 'comment-1',
    postId: 'post-1',
    author: AUTHOR,
    authorId: AUTHOR.id,
    body: 'They are at the front desk.',
    createdAt: '2026-01-05T16:00:00Z',
    editedAt: null,
    ...overrides,
  };
}
