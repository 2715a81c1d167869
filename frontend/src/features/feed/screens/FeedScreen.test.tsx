import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as dates from '@/lib/dates';
import { goOffline, renderScreen } from '@/testing/renderScreen';
import {
  createPage,
  failWithNetworkError,
  getRequests,
  neverReply,
  replyWithError,
  stubApi,
} from '@/testing/stubApi';

import { FeedScreen } from './FeedScreen';
import { createPoll, createPollOptions, createPost } from '../testing/createPost';

test('shows a post with its author and type', async () => {
  stubApi({ 'GET /posts': createPage([createPost({ type: 'announcement' })]) });

  renderScreen(<FeedScreen />);

  expect(await screen.findByText('Lockboxes are back in stock.')).toBeOnTheScreen();
  expect(screen.getByText('Dana Whitfield')).toBeOnTheScreen();
  expect(screen.getByText(/^Announcement ·/)).toBeOnTheScreen();
});

test('marks only pinned posts', async () => {
  stubApi({
    'GET /posts': createPage([createPost({ pinned: true }), createPost({ id: 'post-2' })]),
  });

  renderScreen(<FeedScreen />);

  expect(await screen.findAllByText('Pinned')).toHaveLength(1);
});

test('loads the next page at the end of the list', async () => {
  stubApi({
    'GET /posts': ({ query }) =>
      query.cursor === 'page-2'
        ? createPage([createPost({ id: 'post-2', body: 'An older post.' })])
        : createPage([createPost()], 'page-2'),
  });

  renderScreen(<FeedScreen />);

  expect(await screen.findByText('An older post.')).toBeOnTheScreen();
});

test('shows a skeleton while loading', () => {
  stubApi({ 'GET /posts': neverReply });

  renderScreen(<FeedScreen />);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('says so when there are no posts', async () => {
  stubApi({ 'GET /posts': createPage([]) });

  renderScreen(<FeedScreen />);

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('leads an admin from the empty feed to the setup steps', async () => {
  stubApi({ 'GET /posts': createPage([]) });
  const { getPath } = renderScreen(<FeedScreen />, { profile: { role: 'admin' } });

  fireEvent.press(await screen.findByRole('button', { name: 'Set up Keyhall' }));

  expect(getPath()).toBe('/admin');
});

test('loads the posts on Retry after a failure', async () => {
  stubApi({ 'GET /posts': replyWithError(429, 'rate_limited') });
  renderScreen(<FeedScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  stubApi({ 'GET /posts': createPage([createPost()]) });

  fireEvent.press(retryButton);

  expect(await screen.findByText('Lockboxes are back in stock.')).toBeOnTheScreen();
});

test('keeps the posts under the offline banner', async () => {
  stubApi({ 'GET /posts': createPage([createPost()]) });
  renderScreen(<FeedScreen />);
  await screen.findByText('Lockboxes are back in stock.');

  goOffline();

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText(/^Showing what was saved at/)).toBeOnTheScreen();
  expect(screen.getByText('Lockboxes are back in stock.')).toBeOnTheScreen();
});

test.each([
  ['agent', 0],
  ['staff', 1],
] as const)('shows a user with role=%s %i New post buttons', async (role, expectedCount) => {
  stubApi({ 'GET /posts': createPage([]) });

  renderScreen(<FeedScreen />, { profile: { role } });

  await screen.findByText('No posts yet');
  expect(screen.queryAllByRole('button', { name: 'New post' })).toHaveLength(expectedCount);
});

test('unfolds a long body', async () => {
  const body = 'A long story. '.repeat(40).trim();
  stubApi({ 'GET /posts': createPage([createPost({ body })]) });
  renderScreen(<FeedScreen />);
  expect(await screen.findByText(body)).toHaveProp('numberOfLines', 5);

  fireEvent.press(screen.getByRole('button', { name: 'Show more' }));

  expect(screen.getByText(body)).not.toHaveProp('numberOfLines');
});

test('removes a post that was deleted elsewhere', async () => {
  stubApi({ 'GET /posts': createPage([createPost()]) });
  const { emitSocketEvent } = renderScreen(<FeedScreen />);
  await screen.findByText('Lockboxes are back in stock.');

  emitSocketEvent('post:deleted', { postId: 'post-1' });

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('loads a post published elsewhere on New posts', async () => {
  stubApi({ 'GET /posts': createPage([]) });
  const { emitSocketEvent } = renderScreen(<FeedScreen />);
  await screen.findByText('No posts yet');
  stubApi({ 'GET /posts': createPage([createPost()]) });

  emitSocketEvent('post:created', { postId: 'post-1' });
  fireEvent.press(screen.getByRole('button', { name: 'New posts' }));

  expect(await screen.findByText('Lockboxes are back in stock.')).toBeOnTheScreen();
  expect(screen.queryByText('New posts')).toBeNull();
});

test('sends quick reaction taps one at a time', async () => {
  stubApi({ 'GET /posts': createPage([createPost()]), 'PUT /posts/post-1/reaction': neverReply });
  renderScreen(<FeedScreen />);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Like, 0 likes' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Like, 1 like' }));

  expect(await screen.findByRole('checkbox', { name: 'Like, 0 likes' })).not.toBeChecked();
  expect(getRequests('DELETE /posts/post-1/reaction')).toEqual([]);
});

describe('a poll', () => {
  const VOTE_ROUTE = 'PUT /posts/post-1/vote';

  async function renderPoll(poll = createPoll()) {
    const otherPost = createPost({ id: 'post-2', createdAt: '2026-01-01T15:00:00Z' });
    stubApi({ 'GET /posts': createPage([poll, otherPost]) });
    const rendered = renderScreen(<FeedScreen />);
    await screen.findByText(poll.body);
    return rendered;
  }

  test('shows a vote before the server answers', async () => {
    stubApi({ [VOTE_ROUTE]: neverReply });
    await renderPoll();

    fireEvent.press(screen.getByRole('radio', { name: 'Friday, 0%' }));

    expect(await screen.findByRole('radio', { name: 'Friday, 50%' })).toBeChecked();
  });

  test('renders only its own row for a vote', async () => {
    stubApi({ [VOTE_ROUTE]: neverReply });
    await renderPoll();
    // Every render of a card formats its creation time.
    const formatRelativeTime = jest.spyOn(dates, 'formatRelativeTime');

    fireEvent.press(screen.getByRole('radio', { name: 'Friday, 0%' }));
    await screen.findByRole('radio', { name: 'Friday, 50%' });

    expect(formatRelativeTime.mock.calls).toEqual([[createPoll().createdAt]]);
    formatRelativeTime.mockRestore();
  });

  test('rolls back a failed vote with the reason', async () => {
    stubApi({ [VOTE_ROUTE]: failWithNetworkError, 'GET /posts/post-1': failWithNetworkError });
    await renderPoll();

    fireEvent.press(screen.getByRole('radio', { name: 'Friday, 0%' }));

    expect(await screen.findByText(/^Can't reach Keyhall/)).toBeOnTheScreen();
    expect(await screen.findByRole('radio', { name: 'Friday, 0%' })).not.toBeChecked();
  });

  test('keeps the newer of two updates that arrive out of order', async () => {
    const { emitSocketEvent } = await renderPoll();
    const update = { postId: 'post-1', pollClosesAt: createPoll().pollClosesAt };

    emitSocketEvent('poll:update', {
      ...update,
      pollVersion: 4,
      pollOptions: createPollOptions(1, 3),
    });
    emitSocketEvent('poll:update', {
      ...update,
      pollVersion: 2,
      pollOptions: createPollOptions(1, 1),
    });

    expect(await screen.findByRole('radio', { name: 'Friday, 75%' })).toBeOnTheScreen();
  });

  test('stays open past the close time on the device until the server reports the close', async () => {
    const poll = createPoll({ pollClosesAt: '2020-01-01T00:00:00Z' });
    stubApi({ 'GET /posts/post-1': poll });
    await renderPoll(poll);
    await waitFor(() => expect(getRequests('GET /posts/post-1')).toHaveLength(1));
    expect(screen.getByRole('radio', { name: 'Friday, 0%' })).toBeEnabled();
    stubApi({ 'GET /posts/post-1': { ...poll, isPollClosed: true } });

    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(await screen.findByText(/Voting closed/)).toBeOnTheScreen();
  });

  test('disables and explains voting while offline', async () => {
    await renderPoll();

    goOffline();

    expect(screen.getByRole('radio', { name: 'Friday, 0%' })).toBeDisabled();
    expect(screen.getByText('Reconnect to vote.')).toBeOnTheScreen();
  });
});
