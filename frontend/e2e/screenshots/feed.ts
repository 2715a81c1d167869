import {
  captureScreen,
  goOffline,
  signInAs,
  stubEmptyList,
  stubError,
  stubLoading,
  test,
} from '../support';

test('feed', async ({ page }) => {
  await signInAs(page, 'agent');
  await captureScreen(page, 'feed', 'Pinned');
  await goOffline(page);
  await captureScreen(page, 'feed-offline', 'Offline');
});

test('feed loading', async ({ page }) => {
  await stubLoading(page, 'GET /posts');
  await signInAs(page, 'agent');
  await captureScreen(page, 'feed-loading', /^Good /);
});

test('feed empty', async ({ page }) => {
  await stubEmptyList(page, 'GET /posts');
  await signInAs(page, 'agent');
  await captureScreen(page, 'feed-empty', 'No posts yet');
});

test('feed error', async ({ page }) => {
  await stubError(page, 'GET /posts');
  await signInAs(page, 'agent');
  await captureScreen(page, 'feed-error', 'Retry');
});
