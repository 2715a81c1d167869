import { randomUUID } from 'node:crypto';

import {
  answerNotificationPrompt,
  changeNotificationPermission,
  createApiSession,
  expect,
  launchFromNotification,
  signInAs,
  tapNotification,
  test,
} from '../support';

test('an announcement appears in the open list and is marked as read', async ({ page }) => {
  const body = `The lobby is being repainted ${randomUUID()}`;
  await signInAs(page, 'agent', '/notifications');
  const staff = await createApiSession('staff');

  await staff.post('/posts', { type: 'announcement', body });
  await expect(page.getByRole('button', { name: new RegExp(`^New, .*${body}`) })).toBeVisible();

  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(page.getByRole('button', { name: /^New, / })).toHaveCount(0);
});

test('a refused permission is shown, and the device registers once it is allowed', async ({
  page,
}) => {
  await answerNotificationPrompt(page, 'denied');
  await signInAs(page, 'agent', '/notifications');
  await expect(page.getByText('Notifications off')).toBeVisible();
  const registration = page.waitForResponse((response) => response.request().method() === 'PUT');

  await changeNotificationPermission(page, 'granted');

  await expect(page.getByText('Notifications off')).toBeHidden();
  expect((await registration).status()).toBe(204);
});

test('a tapped push opens its screen', async ({ page }) => {
  await signInAs(page, 'agent');
  await expect(page.getByText(/^Good /)).toBeVisible();

  await tapNotification(page, { path: '/notifications' });

  await expect(page.getByRole('heading', { name: 'Notifications' })).toBeVisible();
});

test('a push that launches the app opens its screen above the feed', async ({ page }) => {
  await signInAs(page, 'agent');
  await expect(page.getByText(/^Good /)).toBeVisible();

  await launchFromNotification(page, { path: '/notifications' });
  await expect(page.getByRole('heading', { name: 'Notifications' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText(/^Good /)).toBeVisible();
});
