import { randomUUID } from 'node:crypto';

import { createDashboard, createReport } from '@/features/analytics/testing/fixtures';

import {
  captureScreen,
  goOffline,
  removeStubs,
  signInAs,
  stubEmptyList,
  stubError,
  stubLoading,
  stubResponse,
  test,
} from '../support';

test('analytics', async ({ page }) => {
  await signInAs(page, 'admin', '/admin/analytics');
  await captureScreen(page, 'figures', 'Weekly active');

  await page
    .getByText('Training completion')
    .evaluate((title) => title.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'trend-line');

  await page.getByRole('radio', { name: '90 days' }).click();
  await page.getByRole('radio', { name: 'Questions' }).click();
  await page.getByTestId('trend-plot').click();
  await captureScreen(page, 'trend-bars', 'AI questions on');

  await page.getByRole('button', { name: 'Questions: all values' }).click();
  await captureScreen(page, 'trend-values', 'AI questions on each day');
});

test('lists', async ({ page }) => {
  await signInAs(page, 'admin', '/admin/analytics/active-users');
  await captureScreen(page, 'active-users', /Active on/);
  await page.goto('/admin/analytics/questions');
  await captureScreen(page, 'questions', /Answered from/);
  await page.goto('/admin/analytics/chats');
  await captureScreen(page, 'chats', /Answered from/);
  await page.goto('/admin/analytics/courses');
  await captureScreen(page, 'courses', /in this period/);
  await page.goto('/admin/analytics/overdue');
  await captureScreen(page, 'overdue', /^Due /);
  await page.goto('/admin/analytics/rooms');
  await captureScreen(page, 'rooms', /hours booked/);
  await page
    .getByRole('button', { name: /hours booked/ })
    .first()
    .click();
  await captureScreen(page, 'room-bookings', 'Confirmed bookings');
});

test('analytics states', async ({ page }) => {
  await stubLoading(page, 'GET /analytics');
  await signInAs(page, 'admin', '/admin/analytics');
  await captureScreen(page, 'loading', 'Analytics');

  await removeStubs(page);
  await stubError(page, 'GET /analytics');
  await page.reload();
  await captureScreen(page, 'error', 'Retry');

  await removeStubs(page);
  await page.reload();
  await page.getByText('Weekly active').waitFor();
  await goOffline(page);
  await captureScreen(page, 'offline', 'Offline');
});

test('analytics of a new brokerage', async ({ page }) => {
  await stubResponse(page, 'GET /analytics', createReport());
  await signInAs(page, 'admin', '/admin/analytics');
  await captureScreen(page, 'figures-empty', 'No rooms yet');
});

test('empty lists', async ({ page }) => {
  await stubEmptyList(page, 'GET /analytics/*');
  await stubEmptyList(page, 'GET /analytics/rooms/*/bookings');
  await signInAs(page, 'admin', '/admin/analytics/active-users');
  await captureScreen(page, 'active-users-empty', 'No one was active');
  await page.goto('/admin/analytics/questions');
  await captureScreen(page, 'questions-empty', 'Nothing in this period');
  await page.goto('/admin/analytics/chats');
  await captureScreen(page, 'chats-empty', 'Nothing in this period');
  await page.goto('/admin/analytics/courses');
  await captureScreen(page, 'courses-empty', 'No published courses yet');
  await page.goto('/admin/analytics/overdue');
  await captureScreen(page, 'overdue-empty', 'No one is overdue');
  await page.goto('/admin/analytics/rooms');
  await captureScreen(page, 'rooms-empty', 'No rooms yet');
  await page.goto(`/admin/analytics/rooms/${randomUUID()}?name=Boardroom`);
  await captureScreen(page, 'room-bookings-empty', 'No bookings in this period');
});

test('dashboard', async ({ page }) => {
  await signInAs(page, 'admin', '/admin');
  await captureScreen(page, 'dashboard', 'Needs attention');
});

test('dashboard of a new brokerage', async ({ page }) => {
  const dashboard = createDashboard({ completedSetupSteps: ['office'] });
  await stubResponse(page, 'GET /admin-dashboard', dashboard);
  await signInAs(page, 'admin', '/admin');
  await captureScreen(page, 'dashboard-setup', 'Set up your brokerage');
});
