import { fireEvent, screen } from '@testing-library/react-native';

import { ListScreen } from '@/components/ListScreen';
import { Text } from '@/components/Text';
import { goOffline, renderScreen } from '@/testing/renderScreen';
import { createPage, replyWithError, stubApi } from '@/testing/stubApi';

import { api, unwrapResponse } from './client';
import { usePagedList } from './paging';

function PostList() {
  const list = usePagedList({
    queryKey: ['posts'],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/posts', { params: { query: { cursor } }, signal })),
  });
  return (
    <ListScreen
      title="Posts"
      list={list}
      renderItem={(post) => <Text>{post.body}</Text>}
      empty={{ icon: 'radio', title: 'No posts yet' }}
    />
  );
}

const FIRST_POST = { id: '1', body: 'First post' };
const SECOND_POST = { id: '2', body: 'Second post' };

test('follows nextCursor at the end of the list', async () => {
  stubApi({
    'GET /posts': ({ query }) =>
      query.cursor === 'next' ? createPage([SECOND_POST]) : createPage([FIRST_POST], 'next'),
  });

  renderScreen(<PostList />);

  expect(await screen.findByText('Second post')).toBeOnTheScreen();
});

test('loads the list on Retry after a failure', async () => {
  stubApi({ 'GET /posts': replyWithError(429, 'rate_limited') });
  renderScreen(<PostList />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  stubApi({ 'GET /posts': createPage([FIRST_POST]) });

  fireEvent.press(retryButton);

  expect(await screen.findByText('First post')).toBeOnTheScreen();
});

test('keeps the items under the Offline banner', async () => {
  stubApi({ 'GET /posts': createPage([FIRST_POST]) });
  renderScreen(<PostList />);
  await screen.findByText('First post');

  goOffline();

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('First post')).toBeOnTheScreen();
});
