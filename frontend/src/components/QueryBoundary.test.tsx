import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';
import { renderScreen } from '@/testing/renderScreen';

import { QueryBoundary } from './QueryBoundary';
import { Text } from './Text';

function renderCachedQuery(error: ApiError) {
  const query = { data: 'Cached article', error, dataUpdatedAt: 1, refetch: jest.fn() };
  renderScreen(<QueryBoundary query={query}>{(data) => <Text>{data}</Text>}</QueryBoundary>);
}

test('marks cached data as stale after a failed refetch', () => {
  renderCachedQuery(new ApiError('timeout'));

  expect(screen.getByText('Cached article')).toBeOnTheScreen();
  expect(screen.getByText(/Couldn’t refresh/)).toBeOnTheScreen();
});

test('hides cached data that the server no longer has', () => {
  renderCachedQuery(new ApiError('not_found'));

  expect(screen.queryByText('Cached article')).toBeNull();
  expect(screen.getByText('Not available')).toBeOnTheScreen();
});
