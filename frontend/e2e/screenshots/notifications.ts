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

test('notifications with long content', async ({ page }) => {
  const items = ['event', 'comment', 'training'].map((kind) => ({
    id: kind,
    kind,
    title: 'Maximiliana Featherstonehaugh-Wolfeschlegelsteinhausen commented on your post',
    body: 'Does the new disclosure also apply to homes that were built before 1978? '.repeat(3),
    path: '/',
    createdAt: new Date().toISOString(),
    readAt: null,
  }));
  await stubResponse(page, 'GET /notifications', { items, nextCursor: null });
  await stubResponse(page, 'GET /notifications/unread-count', { count: 128 });
  await signInAs(page, 'agent', '/notifications');
  await captureScreen(page, 'notifications-long', '128 new');
});
