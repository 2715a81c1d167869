import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import {
  captureScreen,
  createApiSession,
  fillDateTime,
  goOffline,
  signInAs,
  stubEmptyList,
  stubError,
  stubLoading,
  stubResponse,
  test,
} from '../support';

async function findPostPath(text: string): Promise<string> {
  const session = await createApiSession('agent');
  const { items }: Schemas['PostPage'] = await session.get('/posts?limit=200');
  return `/posts/${items.find((post) => post.body.includes(text))?.id}`;
}

function scrollToText(page: Page, text: string) {
  return page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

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

test('feed empty for an admin', async ({ page }) => {
  await stubEmptyList(page, 'GET /posts');
  await stubResponse(page, 'GET /today', { items: [], missingLicenseKinds: [] });
  await stubResponse(page, 'GET /streams/current', { stream: null });
  await signInAs(page, 'admin');
  await captureScreen(page, 'feed-empty-admin', 'Tap +');
});

test('feed error', async ({ page }) => {
  await stubError(page, 'GET /posts');
  await signInAs(page, 'agent');
  await captureScreen(page, 'feed-error', 'Retry');
});

test('feed cards', async ({ page }) => {
  const session = await signInAs(page, 'staff');
  await scrollToText(page, 'Congratulations to Sofia');
  await captureScreen(page, 'feed-photo');
  await scrollToText(page, 'Downtown office rooftop');
  await captureScreen(page, 'feed-event');
  await scrollToText(page, 'Someone is emailing buyers');
  const post = await session.post('/posts', { type: 'update', body: 'Coffee is here.' });
  await captureScreen(page, 'feed-folded-new-posts', 'New posts');
  await session.delete(`/posts/${post.id}`);
});

test('post', async ({ page }) => {
  await signInAs(page, 'admin', await findPostPath('new buyer agreement'));
  await captureScreen(page, 'post', '5 comments');
  await page.getByRole('button', { name: 'Post actions' }).click();
  await captureScreen(page, 'post-actions', 'Unpin');
  await page.goto(await findPostPath('closing gift'));
  await captureScreen(page, 'post-closed-poll', '1 comment');
  await page.getByRole('button', { name: /^Actions for/ }).click();
  await page.getByRole('button', { name: 'Edit comment' }).click();
  await captureScreen(page, 'comment-editor', 'Save');
});

test('long poll', async ({ page }) => {
  const session = await createApiSession('staff');
  const post = await session.post('/posts', {
    type: 'poll',
    body: 'The Foothills lease ends in June. Which of these should decide where that office moves next?',
    pollOptions: [
      'Free parking for clients within a one-minute walk of the front door, at all hours of the day',
      'Street-level windows for listings',
      'Rent',
      'More closing rooms',
      'Distance_to_the_title_companies_and_the_county_clerk',
      'No preference',
    ],
    pollClosesAt: '2100-03-14T23:00:00Z',
  });
  await signInAs(page, 'agent', `/posts/${post.id}`);
  await captureScreen(page, 'post-unanswered-poll', '0 votes');
  await page.getByRole('radio', { name: /^Free parking/ }).click();
  await captureScreen(page, 'post-long-poll', '1 vote');
  await session.delete(`/posts/${post.id}`);
});

test('comments failed and offline', async ({ page }) => {
  await stubError(page, 'GET /posts/*/comments');
  await signInAs(page, 'agent', await findPostPath('New yard signs'));
  await captureScreen(page, 'post-comments-error', 'Retry');
  await goOffline(page);
  await captureScreen(page, 'post-offline', 'Offline');
});

test('event', async ({ page }) => {
  await signInAs(page, 'agent', await findPostPath('Monthly sales meeting'));
  await captureScreen(page, 'post-event', 'No comments yet');
  await page.getByRole('button', { name: /\d+ going/ }).click();
  await captureScreen(page, 'attendees', 'Sales Associate');
  await stubEmptyList(page, 'GET /posts/*/attendees');
  await page.getByRole('radio', { name: 'Can’t go' }).click();
  await captureScreen(page, 'attendees-empty', 'No one yet');
});

test('composer', async ({ page }) => {
  await signInAs(page, 'admin', '/posts/new');
  await captureScreen(page, 'composer', 'Pin to top');
  await page.getByRole('radio', { name: 'Announcement' }).click();
  await captureScreen(page, 'composer-announcement', 'Must-read');
  await page.getByRole('radio', { name: 'Poll' }).click();
  await page
    .getByLabel('Question', { exact: true })
    .fill('Where should we hold the spring retreat?');
  await page.getByLabel('Option 1', { exact: true }).fill('Lake Travis');
  await page.getByRole('button', { name: 'Add an option' }).click();
  await captureScreen(page, 'composer-poll');
  await page.getByRole('radio', { name: 'Event' }).click();
  await fillDateTime(page, 'Starts', '2100-03-14T09:30');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Publish' }).click();
  await captureScreen(page, 'composer-event-errors', 'Say where the event is.');
});

test('editing', async ({ page }) => {
  const session = await signInAs(page, 'admin', `${await findPostPath('Which workshop')}/edit`);
  await captureScreen(page, 'edit-locked-poll', 'Voting has started');
  const post = await session.post('/posts', { type: 'update', body: 'We close at noon.' });
  await session.patch(`/posts/${post.id}`, { body: 'We close at 1 PM on Friday.' });
  await page.goto(`/posts/${post.id}/history`);
  await captureScreen(page, 'history', 'Version 2');
  await session.delete(`/posts/${post.id}`);
  await page.goto(`/posts/${post.id}`);
  await captureScreen(page, 'post-deleted', 'Not available');
});
