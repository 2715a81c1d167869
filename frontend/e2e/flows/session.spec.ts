import type { Page } from '@playwright/test';

import {
  blockApi,
  createApiSession,
  expect,
  getAccount,
  goOffline,
  goOnline,
  removeStubs,
  signInAs,
  test,
  waitForCachedText,
} from '../support';

async function submitSignInForm(page: Page) {
  const { email, password } = getAccount('agent');
  await page.getByLabel('Work email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

async function getFirstPostText(): Promise<string> {
  const { items } = await (await createApiSession('agent')).get('/posts');
  return items[0].body.slice(0, 20);
}

test('an agent signs in and reads the feed', async ({ page }) => {
  await page.goto('/');

  await submitSignInForm(page);

  await expect(page.getByText(await getFirstPostText())).toBeVisible();
});

test('a link opened while signed out opens after sign-in', async ({ page }) => {
  await page.goto('/more?source=link');

  await submitSignInForm(page);

  await expect(page).toHaveURL(/\/more\?source=link/);
});

test('a screen opened by a link before sign-in goes back to the feed', async ({ page }) => {
  await page.goto('/notifications');
  await submitSignInForm(page);

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText(/^Good /)).toBeVisible();
});

test('an agent who opens an admin link lands on the feed', async ({ page }) => {
  await signInAs(page, 'agent', '/admin/knowledge');

  await expect(page).toHaveURL('/');
});

test('a session revoked on the server ends and leaves nothing on the device', async ({ page }) => {
  const postText = await getFirstPostText();
  const session = await signInAs(page, 'agent');
  await waitForCachedText(page, postText);

  await session.post('/auth/sign-out');

  await expect(page.getByText('Your session has ended')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toMatch(/account:|token/);
});

test('two phones hold separate sessions', async ({ page, secondPage }) => {
  const agent = await signInAs(page, 'agent', '/more');
  const admin = await signInAs(secondPage, 'admin', '/more');

  await expect(page.getByText(agent.profile.name)).toBeVisible();
  await expect(secondPage.getByText(admin.profile.name)).toBeVisible();
});

test('the Offline banner follows the network', async ({ page }) => {
  await signInAs(page, 'agent');
  await expect(page.getByText(await getFirstPostText())).toBeVisible();

  await goOffline(page);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();

  await goOnline(page);
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
});

test('a cold start without the API shows the cached feed, then recovers', async ({ page }) => {
  const postText = await getFirstPostText();
  await signInAs(page, 'agent');
  await waitForCachedText(page, postText);

  await blockApi(page);
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByText(postText)).toBeVisible();

  await removeStubs(page);
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
});
