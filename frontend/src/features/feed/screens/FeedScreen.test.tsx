import { fireEvent, screen } from '@testing-library/react-native';

import { goOffline, renderScreen } from '@/testing/renderScreen';
import { createPage, neverReply, replyWithError, stubApi } from '@/testing/stubApi';

import { FeedScreen } from './FeedScreen';
import { createPost } from '../testing/createPost';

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
