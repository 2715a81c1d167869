import type { Page } from '@playwright/test';

import { BROWSER_KEYS } from '../../dev/browserKeys';
import { expect, test } from '../support';
import { EMPTY_API_URL, startEmptyApi } from '../support/emptyApi';
import { createStorageState } from '../support/environment';
import { NEW_PASSWORD, verifyEmail } from '../support/people';

const ADMIN_EMAIL = 'olive@oak.example';

let stopApi: (() => Promise<void>) | undefined;

// The second test continues with the account that the first creates.
test.describe.configure({ mode: 'serial' });
test.use({ storageState: createStorageState({ [BROWSER_KEYS.apiUrl]: EMPTY_API_URL }) });
test.beforeAll(async () => {
  stopApi = await startEmptyApi(ADMIN_EMAIL);
});
test.afterAll(() => stopApi?.());

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('acceptance 1: the invited admin of an empty app gets a profile and the Admin tab', async ({
  page,
}) => {
  await page.goto('/');

  await pressButton(page, 'Set up your account');
  await verifyEmail(page, ADMIN_EMAIL, { apiUrl: EMPTY_API_URL });
  await page.getByLabel('Full name').fill('Olive Owner');
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Create my account');

  await expect(page.getByText('No posts yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Admin' }).click();
  await expect(page.getByText('0 of 6 steps done')).toBeVisible();
  await pressButton(page, /^Users/);
  await expect(page.getByRole('button', { name: /^Olive Owner/ })).toContainText('Admin');
});

test('the setup steps lead an admin without an office to a first room', async ({ page }) => {
  await page.goto('/admin');
  await page.getByLabel('Work email', { exact: true }).fill(ADMIN_EMAIL);
  await page.getByLabel('Password', { exact: true }).fill(NEW_PASSWORD);
  await pressButton(page, 'Sign in');

  await pressButton(page, /^Add a room/);
  await pressButton(page, 'Add an office');
  await page.getByRole('textbox', { name: 'Name' }).fill('Downtown');
  await pressButton(page, 'Save');
  await pressButton(page, 'New space');
  await page.getByRole('textbox', { name: 'Name' }).fill('Room A');
  await page.getByRole('radio', { name: 'Row 1, column 1' }).click();
  await pressButton(page, 'Add space');
  await expect(page.getByRole('button', { name: /^Room A/ })).toBeVisible();

  await page.goto('/admin/users');
  await expect(page.getByRole('button', { name: /^Olive Owner/ })).toContainText('Downtown');
});
