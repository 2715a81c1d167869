import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderScreen';
import { stubApi } from '@/testing/stubApi';

import { TodayScreen } from './TodayScreen';
import { TodayCard } from '../components/TodayCard';
import { createTodayItem } from '../testing/createTodayItem';

test('the Today card is absent when there is nothing to do', () => {
  renderScreen(<TodayCard items={[]} />);

  expect(screen.queryByRole('button', { name: /^Today/ })).toBeNull();
});

test('a Today line opens its action', async () => {
  const items = [createTodayItem({ kind: 'article', id: '7' })];
  stubApi({ 'GET /today': { items, missingLicenseKinds: [] } });
  const { getPath } = renderScreen(<TodayScreen />);

  fireEvent.press(await screen.findByRole('button', { name: /^Buyer agreement/ }));

  expect(getPath()).toBe('/articles/7');
});

test('a missing entry opens the form of its kind', async () => {
  stubApi({ 'GET /today': { items: [], missingLicenseKinds: ['insurance'] } });
  const { getPath } = renderScreen(<TodayScreen />);

  fireEvent.press(await screen.findByRole('button', { name: /^E&O insurance, Not on file/ }));

  expect(getPath()).toBe('/licenses/new?kind=insurance');
});
