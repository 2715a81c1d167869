import {
  captureScreen,
  chooseFile,
  createApiSession,
  pressButton,
  signInAs,
  stubEmptyList,
  stubError,
  stubResponse,
  test,
} from '../support';
import { API_URL } from '../support/environment';
import { waitForPlayback } from '../support/streams';

test('live and archive', async ({ page }) => {
  await signInAs(page, 'agent', '/');
  await captureScreen(page, 'feed-banner', 'Live now');
  await page.goto('/streams');
  await waitForPlayback(page);
  await captureScreen(page, 'live-and-archive', 'Coming up');
  await page.getByText('Pricing in a slower market').scrollIntoViewIfNeeded();
  await captureScreen(page, 'archive', 'Stopping wire fraud');

  await page.getByRole('searchbox').fill('wire fraud');
  await captureScreen(page, 'search', 'Remind your buyers');
  await page.getByRole('button', { name: /^Stopping wire fraud/ }).click();
  await waitForPlayback(page);
  await captureScreen(page, 'recording-hit', 'How the scam works');
  await page.getByRole('button', { name: 'Clear search' }).last().click();
  await page.getByText('So what should an agent do').scrollIntoViewIfNeeded();
  await captureScreen(page, 'recording-transcript', 'So what should an agent do');
});

test('scheduled, live and dropped stream', async ({ page }) => {
  await signInAs(page, 'agent', '/streams');
  await page.getByRole('button', { name: /^Listing photos/ }).click();
  await captureScreen(page, 'scheduled', 'Add to calendar');
  await page.getByRole('button', { name: 'Back' }).last().click();
  await page.getByRole('button', { name: 'Watch with sound' }).click();
  await waitForPlayback(page);
  await captureScreen(page, 'live', 'New listings, price changes');

  await page.route('**/dev/live/**', (route) => route.fulfill({ status: 404 }));
  await page.goto('/streams');
  await captureScreen(page, 'dropped', 'The stream dropped');
});

test('empty and failed archive', async ({ page }) => {
  await stubResponse(page, 'GET /streams/current', { stream: null });
  await stubEmptyList(page, 'GET /streams');
  await signInAs(page, 'agent', '/streams');
  await captureScreen(page, 'empty', 'No recordings yet');
  await stubError(page, 'GET /streams');
  await page.getByRole('searchbox').fill('closing');
  await captureScreen(page, 'error', 'Retry');
});

test('ended stream and recording without a transcript', async ({ page }) => {
  const { items } = await (await createApiSession('admin')).get('/streams?section=unpublished');
  await signInAs(page, 'agent', `/streams/${items[0].id}`);
  await captureScreen(page, 'ended', 'This stream has ended');

  await stubResponse(page, 'GET /streams/*/transcript', { lines: [] });
  await page.goto('/streams');
  await page.getByRole('searchbox').fill('zeppelin');
  await captureScreen(page, 'search-empty', 'No recordings match');
  await page.getByRole('searchbox').fill('stopping');
  await pressButton(page, /^Stopping wire fraud/);
  await captureScreen(page, 'recording-no-transcript', 'No transcript');
});

test('stream administration without streams', async ({ page }) => {
  await stubEmptyList(page, 'GET /streams');
  await signInAs(page, 'admin', '/admin/streams');
  await captureScreen(page, 'admin-list-empty', 'Nothing scheduled');
  await page.getByRole('radio', { name: 'Archive' }).click();
  await captureScreen(page, 'admin-archive-empty', 'No recordings yet');
  await pressButton(page, 'New stream');
  await pressButton(page, 'Schedule');
  await captureScreen(page, 'admin-new-invalid', 'Enter a title.');
});

test('published recording', async ({ page }) => {
  await signInAs(page, 'admin', '/admin/streams');
  await page.getByRole('radio', { name: 'Archive' }).click();
  await captureScreen(page, 'admin-archive', 'Stopping wire fraud');
  await pressButton(page, /^Stopping wire fraud/);
  await captureScreen(page, 'admin-published', 'Watch recording');
  await pressButton(page, /^Recording/);
  await page.getByRole('radio', { name: 'Use a link' }).click();
  await page.getByLabel('Video link').fill(`${API_URL}/health`);
  await captureScreen(page, 'admin-recording-bad-link', 'doesn’t play as a recorded video');
});

test('stream administration', async ({ page }) => {
  await signInAs(page, 'admin', '/admin/streams');
  await captureScreen(page, 'admin-list', 'Lender panel');
  await page.getByRole('button', { name: /^Listing photos/ }).click();
  await page.getByRole('switch', { name: 'Preview the broadcast' }).click();
  await waitForPlayback(page);
  await captureScreen(page, 'admin-preview', 'Go live');
  await page.getByRole('button', { name: /^Details/ }).click();
  await captureScreen(page, 'admin-edit', 'Separate tags');

  await page.goto('/admin/streams');
  await page.getByRole('button', { name: /^Lender panel/ }).click();
  await captureScreen(page, 'admin-ended', 'Go live again');
  await page.getByRole('button', { name: 'Publish recording' }).click();
  await captureScreen(page, 'admin-recording', 'Video file');
  await page.getByRole('button', { name: 'Back' }).last().click();
  await page.getByRole('button', { name: /^Transcript/ }).click();
  await chooseFile(page, () => page.getByRole('button', { name: 'Transcript file' }).click(), {
    name: 'minutes.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'),
  });
  await page.getByText('minutes.pdf').waitFor();
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'admin-transcript-rejected', 'isn’t a transcript file');
});
