import {
  answerNotificationPrompt,
  captureScreen,
  goOffline,
  signInAs,
  stubEmptyList,
  stubError,
  stubLoading,
  stubResponse,
  test,
} from '../support';

test('notifications', async ({ page }) => {
  await signInAs(page, 'staff', '/notifications');
  await captureScreen(page, 'notifications', / ago$/);
  await goOffline(page);
  await captureScreen(page, 'notifications-offline', 'Offline');
});

test('notifications empty and refused', async ({ page }) => {
  await answerNotificationPrompt(page, 'denied');
  await stubEmptyList(page, 'GET /notifications');
  await stubResponse(page, 'GET /notifications/unread-count', { count: 0 });
  await signInAs(page, 'agent', '/notifications');
  await captureScreen(page, 'notifications-empty', 'No notifications yet');
});

test('notifications loading', async ({ page }) => {
  await stubLoading(page, 'GET /notifications');
  await signInAs(page, 'agent', '/notifications');
  await captureScreen(page, 'notifications-loading', 'Notifications');
});

test('notifications error', async ({ page }) => {
  await stubError(page, 'GET /notifications');
  await signInAs(page, 'agent', '/notifications');
  await captureScreen(page, 'notifications-error', 'Retry');
});
