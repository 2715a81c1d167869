import type { Page } from '@playwright/test';

import { BROWSER_KEYS } from '../../dev/browserKeys';
import { expect, pressButton, test } from '../support';
import { EMPTY_API_URL, startEmptyApi } from '../support/emptyApi';
import { createStorageState } from '../support/environment';
import { NEW_PASSWORD, verifyEmail } from '../support/people';

const ADMIN_EMAIL = 'olive@oak.example';

let stopApi: (() => Promise<void>) | undefined;

// The later tests continue with the account that the first creates.
test.describe.configure({ mode: 'serial' });
test.use({ storageState: createStorageState({ [BROWSER_KEYS.apiUrl]: EMPTY_API_URL }) });
test.beforeAll(async () => {
  stopApi = await startEmptyApi(ADMIN_EMAIL);
});
test.afterAll(() => stopApi?.());

async function openAdminTab(page: Page) {
  await page.goto('/admin');
  await page.getByLabel('Work email', { exact: true }).fill(ADMIN_EMAIL);
  await page.getByLabel('Password', { exact: true }).fill(NEW_PASSWORD);
  await pressButton(page, 'Sign in');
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
  await openAdminTab(page);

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

test('a first course, failed and then passed, reaches the analytics', async ({ page }) => {
  async function submitAnswer(name: string) {
    await page.getByRole('radio', { name }).click();
    await pressButton(page, 'Submit answers');
  }
  await openAdminTab(page);
  await pressButton(page, /^Publish a course/);
  await pressButton(page, 'Create a course');
  await page.getByRole('textbox', { name: 'Title' }).fill('Lockbox rules');
  await pressButton(page, 'Create course');
  await pressButton(page, 'Add module');
  await pressButton(page, /^Quiz,/);
  await page.getByRole('textbox', { name: 'Title' }).fill('Check');
  await page.getByRole('textbox', { name: 'Question 1' }).fill('Who may have the code?');
  await page.getByRole('textbox', { name: 'Answer 1' }).fill('Anyone');
  await page.getByRole('textbox', { name: 'Answer 2' }).fill('Licensed agents');
  await page.getByRole('checkbox', { name: 'Mark answer 2 of question 1 as correct' }).click();
  await pressButton(page, 'Save module');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Assign');
  await page.getByRole('radio', { name: 'Everyone' }).click();
  await pressButton(page, 'Assign course');
  await page.getByText('Assigned to 1 person').waitFor();

  await page.goto('/training');
  await pressButton(page, /Next: Check$/);
  await submitAnswer('Anyone');
  await pressButton(page, 'Try again');
  await submitAnswer('Licensed agents');
  await page.getByText('Course completed').waitFor();

  await page.goto('/admin/analytics');
  await expect(page.getByRole('button', { name: /^Lockbox rules, 100%/ })).toBeVisible();
});
