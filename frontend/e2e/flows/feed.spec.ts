import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { chooseFile, createApiSession, fillDateTime, signInAs, test } from '../support';

const PHOTO_PATH = path.join(__dirname, '../../assets/icon.png');

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

test('acceptance 8: a vote changes, percentages update live, and voting ends at the close', async ({
  page: staffPage,
  secondPage: agentPage,
}) => {
  const question = 'Which lunch should we order?';
  const staff = await signInAs(staffPage, 'staff');
  await getButton(staffPage, 'New post').click();
  await getRadio(staffPage, 'Poll').click();
  await staffPage.getByLabel('Question', { exact: true }).fill(question);
  await getButton(staffPage, 'Add an option').click();
  for (const [index, label] of ['Tacos', 'Pizza', 'Salads'].entries()) {
    await staffPage.getByLabel(`Option ${index + 1}`, { exact: true }).fill(label);
  }
  await fillDateTime(staffPage, 'Voting closes', '2100-03-14T17:00');
  await getButton(staffPage, 'Publish').click();
  await expect(getRadio(staffPage, 'Tacos, 0%')).toBeVisible();

  await signInAs(agentPage, 'agent');
  await getRadio(agentPage, 'Tacos, 0%').click();
  await expect(getRadio(staffPage, 'Tacos, 100%')).not.toBeChecked();
  await getRadio(agentPage, 'Pizza, 0%').click();
  await expect(getRadio(staffPage, 'Pizza, 100%')).toBeVisible();
  await getRadio(staffPage, 'Salads, 0%').click();
  await expect(getRadio(agentPage, 'Pizza, 50%')).toBeChecked();

  // The picker's resolution is one minute, so the API sets the close time.
  const { items }: Schemas['PostPage'] = await staff.get('/posts');
  const poll = items.find((post) => post.body === question);
  await staff.patch(`/posts/${poll?.id}`, { pollClosesAt: new Date(Date.now() + 3000) });
  await expect(agentPage.getByText('2 votes · Voting closed')).toBeVisible({ timeout: 25_000 });
  await expect(getRadio(agentPage, 'Tacos, 0%')).toBeDisabled();
});

test('an agent answers an event, saves it to the calendar and comments', async ({ page }) => {
  const staff = await createApiSession('staff');
  const event = await staff.post('/posts', {
    type: 'event',
    body: 'Rooftop mixer',
    eventStart: '2100-03-14T23:00:00Z',
    eventEnd: '2100-03-15T01:00:00Z',
    location: 'Rooftop',
  });
  const agent = await signInAs(page, 'agent', `/posts/${event.id}`);

  await getRadio(page, 'Going').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Add to calendar').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('SUMMARY:Rooftop mixer');

  await page.getByLabel('Add a comment').fill('Can I bring a client?');
  await getButton(page, 'Send').click();
  await expect(page.getByText('1 comment')).toBeVisible();

  await getButton(page, '1 going').click();
  await expect(getButton(page, new RegExp(`^${agent.profile.name}`))).toBeVisible();
});

test('a draft survives a restart, and its post is edited and deleted', async ({ page }) => {
  await signInAs(page, 'staff', '/posts/new');
  await page.getByRole('textbox', { name: 'Message' }).fill('The new sign is up.');
  await getButton(page, 'Add a photo').click();
  await chooseFile(page, () => getButton(page, /library/i).click(), PHOTO_PATH);
  await expect(getButton(page, 'Remove')).toBeVisible();

  await page.reload();
  await expect(getButton(page, 'Remove')).toBeVisible();
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'New post')).toBeVisible();
  await page.getByText('The new sign is up.').click();

  await getButton(page, /^Photo from/).click();
  await getButton(page, 'Close').click();

  await getButton(page, 'Post actions').click();
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('The new sign is lit.');
  await getButton(page, 'Save').click();
  await expect(page.getByText(/· Edited$/).filter({ visible: true })).toBeVisible();

  await getButton(page, 'Post actions').click();
  await getButton(page, 'Delete post').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'New post')).toBeVisible();
  await expect(page.getByText('The new sign is lit.')).toHaveCount(0);
});

test('the feed and Today show what was done on the screen of a post', async ({ page }) => {
  const body = 'Lockbox codes change on Monday.';
  const staff = await createApiSession('staff');
  const post = await staff.post('/posts', {
    type: 'announcement',
    body,
    requiresConfirmation: true,
  });
  await signInAs(page, 'agent');
  const card = page
    .getByRole('button', { name: /^Open post/ })
    .locator('xpath=../..')
    .filter({ hasText: body });

  await getButton(page, /^Today:/).click();
  await getButton(page, new RegExp(`^${body}`)).click();
  await getButton(page, 'I have read this').click();
  await page.getByLabel('Add a comment').fill('Noted.');
  await getButton(page, 'Send').click();
  await expect(page.getByText('1 comment')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(getButton(page, new RegExp(`^${body}`))).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(card.getByText(/^You confirmed/)).toBeVisible();
  await expect(card.getByLabel('Open post, 1 comment')).toBeVisible();
  await staff.delete(`/posts/${post.id}`);
});

test('an edited retry says that the first try was published, and adds no post', async ({
  page,
}) => {
  await signInAs(page, 'staff');
  await getButton(page, 'New post').click();
  const input = page.getByRole('textbox', { name: 'Message' });
  await input.fill('Parking closes at six.');
  await page.route(
    '**/posts',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, 'Publish').click();
  await expect(page.getByText(/reach Keyhall/)).toBeVisible();

  await input.fill('Parking closes at seven.');
  await getButton(page, 'Publish').click();

  await expect(page.getByText(/^Your first try was published/)).toBeVisible();
  await expect(input).toHaveValue('Parking closes at seven.');
  await getButton(page, 'Back').click();
  await expect(page.getByText(/^Parking closes/)).toHaveText(['Parking closes at six.']);
});
