import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderScreen';
import { stubApi } from '@/testing/stubApi';

import { AnalyticsScreen } from './AnalyticsScreen';
import { createReport } from '../testing/fixtures';

beforeEach(() => {
  stubApi({ 'GET /analytics': createReport() });
  renderScreen(<AnalyticsScreen />, { profile: { role: 'admin' } });
});

test('shows a dash for a percentage without a denominator', async () => {
  expect(await screen.findByLabelText('AI-resolved, –, No chats yet')).toBeOnTheScreen();
});

test('compares weekly active users with the week before', async () => {
  expect(await screen.findByLabelText('Weekly active, 9, +3 vs last week')).toBeOnTheScreen();
});

test('offers to add a room in place of an empty chart', async () => {
  expect(await screen.findByText('Add a room')).toBeOnTheScreen();
});

test('touching the chart shows the value of that day', async () => {
  const plot = await screen.findByTestId('trend-plot');

  act(() => plot.props.onLayout({ nativeEvent: { layout: { width: 200 } } }));
  act(() => plot.props.onResponderGrant({ nativeEvent: { locationX: 20 } }));

  expect(screen.getByRole('heading', { name: '4' })).toBeOnTheScreen();
});

test('lists the values of the chart as text', async () => {
  fireEvent.press(await screen.findByLabelText('Active users: all values'));

  expect(await screen.findByText('4')).toBeOnTheScreen();
});
