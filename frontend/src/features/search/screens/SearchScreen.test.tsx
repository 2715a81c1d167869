import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderScreen } from '@/testing/renderScreen';
import { createPage, getRequests, replyWithError, stubApi } from '@/testing/stubApi';

import { SearchScreen } from './SearchScreen';
import type { SearchResult } from '../queries';

const ARTICLE: SearchResult = {
  id: 'article-1',
  kind: 'article',
  title: 'Commission splits',
  snippet: '',
  path: '/articles/article-1',
  photoUrl: null,
  publishedAt: null,
  startSec: null,
  isApproximate: false,
};

function createOverview(result: SearchResult) {
  return { groups: [{ kind: result.kind, items: [result], hasMore: true }] };
}

function typeText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search Keyhall'), text);
}

test('sends one request once typing pauses', async () => {
  stubApi({ 'GET /search': createOverview(ARTICLE) });
  renderScreen(<SearchScreen />);

  ['c', 'co', 'com'].forEach(typeText);
  await screen.findByLabelText('Commission splits');

  expect(getRequests('GET /search')).toHaveLength(1);
});

test('"See all" lists the results of that kind', async () => {
  stubApi({
    'GET /search': createOverview(ARTICLE),
    'GET /search/results': createPage([ARTICLE, { ...ARTICLE, id: 'article-2', title: 'Caps' }]),
  });
  renderScreen(<SearchScreen />);

  typeText('com');
  fireEvent.press(await screen.findByLabelText('See all in Articles'));

  expect(await screen.findByLabelText('Caps')).toBeOnTheScreen();
});

test('labels a group of similar titles', async () => {
  stubApi({ 'GET /search': createOverview({ ...ARTICLE, isApproximate: true }) });
  renderScreen(<SearchScreen />);

  typeText('comission');

  expect(await screen.findByText('Articles · similar spelling')).toBeOnTheScreen();
});

test('shows a failure with Retry, not as an empty result', async () => {
  stubApi({ 'GET /search': replyWithError(429, 'rate_limited') });
  renderScreen(<SearchScreen />);

  typeText('com');

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
});

test('drops a result that was deleted while it was open', async () => {
  stubApi({ 'GET /search': createOverview(ARTICLE) });
  renderScreen(<SearchScreen />, { isStacked: true });
  typeText('com');
  fireEvent.press(await screen.findByLabelText('Commission splits'));
  stubApi({ 'GET /search': { groups: [] } });

  act(() => router.back());

  expect(await screen.findByText('No results for “com”')).toBeOnTheScreen();
});
