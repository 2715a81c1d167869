import { fireEvent, screen } from '@testing-library/react-native';

import { createDashboard } from '@/features/analytics/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { getRequests, replyWithError, stubApi } from '@/testing/stubApi';

import { AdminDashboardScreen } from './AdminDashboardScreen';

function renderDashboard(reply: Parameters<typeof stubApi>[0][string]) {
  stubApi({ 'GET /admin-dashboard': reply });
  renderScreen(<AdminDashboardScreen />, { profile: { role: 'admin' } });
}

test('lists only the counts above zero', async () => {
  renderDashboard(createDashboard({ openEscalationCount: 3, oldEscalationCount: 1 }));

  expect(
    await screen.findByLabelText('3 open escalations, 1 waiting more than 2 days'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/pending invitation/)).toBeNull();
});

test('loads with one request', async () => {
  renderDashboard(createDashboard());
  await screen.findByText('All clear');

  expect(getRequests('GET /admin-dashboard')).toHaveLength(1);
});

test('lists the setup steps that remain', async () => {
  renderDashboard(createDashboard({ completedSetupSteps: ['office'] }));

  expect(await screen.findByText('Invite your people')).toBeOnTheScreen();
  expect(screen.queryByText('Add your first office')).toBeNull();
});

test('hides the setup steps on request', async () => {
  renderDashboard(createDashboard({ completedSetupSteps: [] }));

  fireEvent.press(await screen.findByLabelText('Hide setup steps'));

  expect(screen.queryByText('Set up your brokerage')).toBeNull();
});

test('keeps the menu when the counts fail to load', async () => {
  renderDashboard(replyWithError(429, 'rate_limited'));

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
  expect(screen.getByText('AI workflows')).toBeOnTheScreen();
});
