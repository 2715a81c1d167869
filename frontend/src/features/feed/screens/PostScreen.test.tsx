import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderScreen';
import { createPage, getRequests, replyWithError, stubApi } from '@/testing/stubApi';

import { PostScreen } from './PostScreen';
import { createComment, createPost } from '../testing/createPost';

const COMMENT_ROUTE = 'POST /posts/post-1/comments';

async function renderPost(role: 'agent' | 'admin' = 'agent') {
  stubApi({
    'GET /posts/post-1': createPost({ commentCount: 1, editedAt: '2026-01-05T17:00:00Z' }),
    'GET /posts/post-1/comments': createPage([createComment()]),
  });
  const rendered = renderScreen(<PostScreen />, { profile: { role }, params: { id: 'post-1' } });
  await screen.findByText('They are at the front desk.');
  return rendered;
}

function sendComment(body: string) {
  fireEvent.changeText(screen.getByLabelText('Add a comment'), body);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('marks an edited post', async () => {
  await renderPost();

  expect(screen.getByText(/^Update ·.* · Edited$/)).toBeOnTheScreen();
});

test('opens the profile of the author', async () => {
  const { getPath } = await renderPost();

  fireEvent.press(screen.getByRole('button', { name: /View profile$/ }));

  expect(getPath()).toBe('/directory/author-1');
});

test.each([
  ['agent', 0],
  ['admin', 2],
] as const)('shows a user with role=%s %i menus on others’ content', async (role, menuCount) => {
  await renderPost(role);

  expect(screen.queryAllByRole('button', { name: /actions/i })).toHaveLength(menuCount);
});

test('shows a sent comment', async () => {
  stubApi({ [COMMENT_ROUTE]: createComment({ id: 'comment-2', body: 'Thanks!' }) });
  await renderPost();

  sendComment('Thanks!');

  expect(await screen.findByText('Thanks!')).toBeOnTheScreen();
});

test('keeps a failed comment and retries it under the same ID', async () => {
  stubApi({ [COMMENT_ROUTE]: replyWithError(503, 'service_unavailable') });
  await renderPost();
  sendComment('Thanks!');
  await screen.findByDisplayValue('Thanks!');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  await waitFor(() => expect(getRequests(COMMENT_ROUTE)).toHaveLength(2));
  const [firstRequest, secondRequest] = getRequests(COMMENT_ROUTE);
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

test('replaces a post that is deleted while open', async () => {
  const { emitSocketEvent } = await renderPost();
  stubApi({ 'GET /posts/post-1': replyWithError(404, 'not_found') });

  emitSocketEvent('post:deleted', { postId: 'post-1' });

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

test('asks before leaving with a comment that failed to send', async () => {
  stubApi({ [COMMENT_ROUTE]: replyWithError(503, 'service_unavailable') });
  await renderPost();
  sendComment('Thanks!');
  await screen.findByDisplayValue('Thanks!');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
