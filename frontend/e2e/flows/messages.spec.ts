import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Page, Route } from '@playwright/test';

import {
  chooseFile,
  createApiSession,
  expect,
  getAccount,
  goOffline,
  goOnline,
  signInAs,
  test,
  type ApiSession,
} from '../support';

const PHOTO_PATH = path.join(__dirname, '../../assets/splash-icon.png');

function createUniqueText(prefix: string) {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

async function startConversation(sender: ApiSession, recipient: ApiSession) {
  const { id } = await sender.post('/conversations', { profileId: recipient.profile.id });
  return `/conversations/${id}`;
}

function getBubble(page: Page, text: string | RegExp) {
  return page.getByRole('group', { name: text, exact: true });
}

function getInput(page: Page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

function getSendButton(page: Page) {
  return page.getByRole('button', { name: 'Send', exact: true });
}

test('two people exchange a message and a photo live', async ({ page, secondPage }) => {
  const text = createUniqueText('Keys are at the desk');
  const recipient = await signInAs(secondPage, getAccount('agent', 1), '/messages');
  const { count } = await recipient.get('/conversations/unread-count');
  const sender = await signInAs(page, 'admin', '/messages');

  await page.getByRole('button', { name: 'New', exact: true }).click();
  await page.getByRole('searchbox').last().fill(recipient.profile.name);
  await page.getByRole('button', { name: recipient.profile.name }).click();
  await getInput(page).fill(text);
  await getSendButton(page).click();
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();

  await expect(secondPage.getByRole('tab', { name: `${count + 1} unread` })).toBeVisible();
  await secondPage.getByRole('button', { name: text }).click();
  await expect(secondPage.getByRole('heading', { name: sender.profile.name })).toBeVisible();
  await expect(page.getByText('Sent', { exact: true })).toBeHidden();
  await expect(page.getByText('Read', { exact: true })).toBeVisible();

  await secondPage.getByRole('button', { name: 'Attach a photo' }).click();
  const openLibrary = () => secondPage.getByRole('button', { name: /library/i }).click();
  await chooseFile(secondPage, openLibrary, PHOTO_PATH);
  await getSendButton(secondPage).click();
  await expect(page.getByRole('button', { name: 'Open photo' })).toBeVisible();

  await secondPage.getByRole('button', { name: 'Back' }).click();
  const listRow = secondPage.getByRole('button', { name: `${sender.profile.name}, You: Photo` });
  await expect(listRow).toBeVisible();
});

test('acceptance 10: offline, the feed shows cached posts and Send is disabled', async ({
  page,
}) => {
  const text = createUniqueText('Call me');
  const staff = await createApiSession('staff');
  const agent = await signInAs(page, 'agent');
  await staff.post(`${await startConversation(staff, agent)}/messages`, { text });
  const [post] = (await agent.get('/posts')).items;
  const postText = page.getByText(post.body.slice(0, 30)).first();
  await expect(postText).toBeVisible();
  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.getByRole('button', { name: text }).click();
  await expect(getBubble(page, text)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Feed' }).click();

  await goOffline(page);

  await expect(page.getByText('Offline', { exact: true }).first()).toBeVisible();
  await expect(postText).toBeVisible();
  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.getByRole('button', { name: text }).click();
  await expect(getBubble(page, text)).toBeVisible();
  await getInput(page).fill('In five minutes');
  await expect(getSendButton(page)).toBeDisabled();
  await expect(page.getByText('Reconnect to send')).toBeVisible();
});

test('the thread is complete and in order after a disconnection', async ({ page }) => {
  const prefix = createUniqueText('Update');
  const staff = await createApiSession(getAccount('staff', 1));
  const conversationPath = await startConversation(staff, await createApiSession('agent'));
  const sendUpdate = (index: number) =>
    staff.post(`${conversationPath}/messages`, { text: `${prefix} ${index}` });
  await sendUpdate(1);
  await signInAs(page, 'agent', conversationPath);
  await expect(getBubble(page, `${prefix} 1`)).toBeVisible();

  await goOffline(page);
  await sendUpdate(2);
  await sendUpdate(3);
  await goOnline(page);

  await expect(getBubble(page, new RegExp(prefix))).toHaveText(
    [1, 2, 3].map((index) => `${prefix} ${index}`),
  );
});

test('the newest message stays visible when the keyboard shrinks the thread', async ({ page }) => {
  const text = createUniqueText('Latest');
  const admin = await createApiSession('admin');
  const conversationPath = await startConversation(admin, await createApiSession('agent'));
  await admin.post(`${conversationPath}/messages`, { text: 'Earlier\n'.repeat(40) });
  await admin.post(`${conversationPath}/messages`, { text });
  await signInAs(page, 'agent', conversationPath);
  await getBubble(page, text).hover();

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(getBubble(page, text)).toBeInViewport({ ratio: 1 });
});

test('older messages load without moving the thread, and search opens one', async ({ page }) => {
  const prefix = createUniqueText('Note');
  const staff = await createApiSession('staff');
  const conversationPath = await startConversation(
    staff,
    await createApiSession(getAccount('staff', 1)),
  );
  for (let index = 10; index < 70; index += 1) {
    await staff.post(`${conversationPath}/messages`, { text: `${prefix} item${index}` });
  }
  const olderPageRequest = new Promise<Route>(
    (resolve) => void page.route(/messages\?cursor=/, resolve),
  );
  await signInAs(page, 'staff', conversationPath);
  await getBubble(page, `${prefix} item69`).hover();

  await page.mouse.wheel(0, -10_000);
  const pendingRequest = await olderPageRequest;
  await expect(getBubble(page, `${prefix} item30`)).toBeInViewport();
  await pendingRequest.continue();

  await expect(getBubble(page, `${prefix} item29`)).toBeAttached();
  await expect(getBubble(page, `${prefix} item30`)).toBeInViewport();

  await page.goto('/messages');
  await page.getByRole('searchbox').fill(`${prefix} item15`);
  await page.getByRole('button', { name: `${prefix} item15` }).click();
  await expect(getBubble(page, `${prefix} item15`)).toBeInViewport();
});
