import {
  captureScreen,
  removeStubs,
  signInAs,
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
});

test('dashboard', async ({ page }) => {
  await signInAs(page, 'admin', '/admin');
  await captureScreen(page, 'dashboard', 'Needs attention');
});

test('dashboard of a new brokerage', async ({ page }) => {
  await stubResponse(page, 'GET /admin-dashboard', {
    openEscalationCount: 0,
    oldEscalationCount: 0,
    unansweredQuestionCount: 0,
    draftArticleCount: 0,
    overdueAssignmentCount: 0,
    invitationCount: 0,
    unpublishedRecordingCount: 0,
    stream: null,
    completedSetupSteps: ['office'],
  });
  await signInAs(page, 'admin', '/admin');
  await captureScreen(page, 'dashboard-setup', 'Set up your brokerage');
});
