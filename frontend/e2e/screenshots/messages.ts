import path from 'node:path';

import type { Page } from '@playwright/test';

import {
  captureScreen,
  chooseFile,
  createApiSession,
  goOffline,
  removeStubs,
  signInAs,
  stubEmptyList,
  stubError,
  stubLoading,
  stubResponse,
  test,
} from '../support';

const PHOTO_PATH = path.join(__dirname, '../../assets/icon.png');

async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message', exact: true }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('conversations', async ({ page }) => {
  await signInAs(page, 'agent', '/messages');
  await captureScreen(page, 'conversations', 'Sofia Navarro');
  await page.getByRole('searchbox').fill('ro');
  await captureScreen(page, 'search-names', /^Conversations$/);
  await page.getByRole('searchbox').fill('xylophone');
  await captureScreen(page, 'search-empty', 'No matches');
  await page.getByRole('searchbox').fill('lockbox');
  await captureScreen(page, 'search-messages', /spare/);
  await page.getByRole('button', { name: 'spare' }).click();
  await captureScreen(page, 'search-result', 'Search result');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByRole('button', { name: 'New', exact: true }).click();
  await captureScreen(page, 'new', 'Aaliyah Brooks');
  await page.getByRole('button', { name: 'Aaliyah Brooks' }).click();
  await captureScreen(page, 'thread-empty', 'No messages yet');
  await page.getByRole('button', { name: 'Back' }).click();
  await goOffline(page);
  await captureScreen(page, 'conversations-offline', 'Offline');
});

test('conversations loading, empty and failed', async ({ page }) => {
  await stubLoading(page, 'GET /conversations');
  await signInAs(page, 'agent', '/messages');
  await captureScreen(page, 'conversations-loading', 'Messages');
  await stubEmptyList(page, 'GET /conversations');
  await stubResponse(page, 'GET /conversations/unread-count', { count: 0 });
  await signInAs(page, 'agent', '/messages');
  await captureScreen(page, 'conversations-empty', 'No conversations');
  await stubError(page, 'GET /conversations');
  await signInAs(page, 'agent', '/messages');
  await captureScreen(page, 'conversations-error', 'Retry');
});

test('thread', async ({ page }) => {
  await signInAs(page, 'agent', '/messages');
  await page.getByRole('button', { name: 'Sofia Navarro' }).click();
  await captureScreen(page, 'thread', 'second look');

  await stubError(page, 'POST /conversations/*/messages');
  await sendText(page, 'Ten works. I’ll bring the disclosures.');
  await page.getByText('Not sent').waitFor();
  await stubLoading(page, 'POST /conversations/*/messages');
  await sendText(page, 'And the survey.');
  await captureScreen(page, 'thread-unsent', 'Sending');
  await removeStubs(page);

  await page.reload();
  await page.getByRole('button', { name: 'Attach a photo' }).click();
  await chooseFile(page, () => page.getByRole('button', { name: /library/i }).click(), PHOTO_PATH);
  await captureScreen(page, 'thread-attachment', /^Ready$/);
  await page.getByRole('button', { name: 'Remove photo' }).click();
  await goOffline(page);
  await captureScreen(page, 'thread-offline', 'Reconnect to send');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Messages' }).click();
  await captureScreen(page, 'conversations-unsent', /n’t sent/);
});

test('thread with a deactivated person', async ({ page }) => {
  const session = await createApiSession('agent');
  const [conversation] = (await session.get('/conversations?query=Devon')).items;
  const conversationPath = `/conversations/${conversation.id}`;
  await stubResponse(page, `GET ${conversationPath}`, {
    ...conversation,
    peer: { ...conversation.peer, active: false },
  });
  await signInAs(page, 'agent', conversationPath);
  await captureScreen(page, 'thread-deactivated', 'That fixed it');
});
