import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  answerNotificationPrompt,
  blockApi,
  changeNotificationPermission,
  chooseFile,
  createApiSession,
  expect,
  getAccount,
  pressButton,
  signInAs,
  stubResponse,
  test,
  waitForCachedText,
  type Account,
} from '../support';
import { chooseRoster, createAccount, createEmail, verifyEmail } from '../support/people';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

async function submitSignInForm(page: Page, { email, password }: Account) {
  await page.getByLabel('Work email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Sign in');
}

test('acceptance 11: the app works after push permission is denied', async ({ page }) => {
  await answerNotificationPrompt(page, 'denied');
  await page.goto('/');
  await submitSignInForm(page, getAccount('agent'));

  await openTab(page, 'More');
  await pressButton(page, /^Directory/);
  await expect(page.getByText('Aaliyah Brooks').last()).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /^Settings/);
  await expect(
    page.getByRole('button', { name: /Notifications off.*system settings/ }),
  ).toBeVisible();

  await changeNotificationPermission(page, 'granted');
  await expect(page.getByText('Notifications on')).toBeVisible();
});

test('acceptance 12: a deactivated user cannot sign in and leaves the directory', async ({
  page,
  secondPage,
}) => {
  const account = await createAccount(page, 'Quentin Leaver');
  await signInAs(secondPage, account);
  await signInAs(page, 'admin', '/admin/users');

  await page.getByRole('searchbox').fill('quentin');
  await pressButton(page, /^Quentin Leaver/);
  await pressButton(page, 'Deactivate account');
  await pressButton(page, 'Deactivate');

  await expect(secondPage.getByText('Account disabled')).toBeVisible();
  await secondPage.reload();
  await submitSignInForm(secondPage, account);
  await expect(secondPage.getByText('Account disabled')).toBeVisible();
  await page.goto('/directory');
  await page.getByRole('searchbox').fill('quentin');
  await expect(page.getByText('No one found')).toBeVisible();
});

test('an invited person joins through company sign-in', async ({ page }) => {
  const email = createEmail();
  await signInAs(page, 'admin', '/admin/users/invite');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(page, 'Send invitation');
  await expect(page.getByText(`Invitation sent to ${email}`)).toBeVisible();
  await page.goto('/settings');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  const popupPromise = page.waitForEvent('popup');
  await pressButton(page, 'Continue with company sign-in');
  const providerPage = await popupPromise;
  await providerPage.getByLabel('Company email').fill(email);
  await pressButton(providerPage, 'Continue');

  await openTab(page, 'More');
  await expect(page.getByText(email, { exact: true }).first()).toBeVisible();
});

test('a forgotten password is reset with a mailed code', async ({ page }) => {
  const { email } = await createAccount(page, 'Rhea Forgetful');
  await page.goto('/');

  await pressButton(page, 'Forgot password?');
  await verifyEmail(page, email, { skippedCount: 1 });
  await page.getByLabel('New password').fill('another long password');
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test('the directory is searchable on a cold start without the API', async ({ page }) => {
  await signInAs(page, 'agent', '/settings');
  await waitForCachedText(page, 'marian.kovac');

  await blockApi(page);
  await page.goto('/directory');
  await page.getByRole('searchbox').fill('Marian');
  await expect(page.getByText('Aaliyah Brooks')).toBeHidden();
  await pressButton(page, /^Marián Kováč/);

  await expect(page.getByRole('button', { name: 'Call' })).toBeVisible();
});

test('a directory of 5,000 people is searchable on a cold start without the API', async ({
  page,
}) => {
  const { profile } = await createApiSession('agent');
  const items = Array.from({ length: 5_000 }, (_, index) => ({
    ...profile,
    id: randomUUID(),
    name: `Colleague ${index}`,
    photoUrl: null,
  }));
  await stubResponse(page, 'GET /profiles', { items, nextCursor: null });
  await signInAs(page, 'agent', '/settings');
  await page.waitForFunction(() => Object.values(localStorage).join().includes('Colleague 4999'));

  await blockApi(page);
  await page.goto('/directory');
  await page.getByRole('searchbox').fill('colleague 4999');

  await expect(page.getByRole('button', { name: /^Colleague/ })).toHaveText([/Colleague 4999/]);
});

test('Message on a profile opens a conversation that reaches that person', async ({ page }) => {
  const recipient = await createApiSession(await createAccount(page, 'Milo Reachable'));
  await signInAs(page, 'agent', `/directory/${recipient.profile.id}`);

  await pressButton(page, 'Message');
  await page.getByRole('textbox', { name: 'Message', exact: true }).fill('Is the lockbox back?');
  await pressButton(page, 'Send');

  await expect
    .poll(() => recipient.get('/conversations'))
    .toMatchObject({ items: [{ lastMessage: { text: 'Is the lockbox back?' } }] });
});

test('an office that a roster names is added from its preview', async ({ page }) => {
  const admin = await signInAs(page, 'admin', '/admin/users/import');
  await chooseRoster(page, `Email,Office\n${createEmail()},Zilker\n`);

  await pressButton(page, /^Add Zilker/);
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Invite 1 person' })).toBeEnabled();
  const { items } = await admin.get('/offices');
  const office = items.find(({ name }: { name: string }) => name === 'Zilker');
  await admin.delete(`/offices/${office.id}`);
});

test('an admin previews a roster, imports it and revokes an invitation', async ({ page }) => {
  const email = createEmail();
  const roster = `\ufeffRoster\r\n\r\nNAME;EMAIL\r\nUna Import;${email}\r\nNo Address;nowhere\r\n`;
  await signInAs(page, 'admin', '/admin/users');
  await pressButton(page, 'Import roster');

  await chooseRoster(page, roster);
  await expect(page.getByText('Row 5')).toBeVisible();
  await pressButton(page, 'Invite 1 person');
  await pressButton(page, 'Send invitations');
  await page.getByRole('radio', { name: /^Invited/ }).click();
  await pressButton(page, /^Una Import/);
  await pressButton(page, 'Revoke invitation');
  await pressButton(page, 'Revoke');

  await expect(page.getByText('Una Import')).toBeHidden();
});

test('a user adds a photo and a title to their profile', async ({ page }) => {
  const session = await signInAs(page, await createAccount(page, 'Pia Editor'), '/settings');
  await pressButton(page, 'Edit profile');

  await page.getByLabel('Job title').fill('Leasing Agent');
  await pressButton(page, 'Add a photo');
  await chooseFile(
    page,
    () => pressButton(page, 'Choose from library'),
    require.resolve('../../assets/icon.png'),
  );
  await expect(page.getByRole('button', { name: 'Remove', exact: true })).toBeVisible();
  await pressButton(page, 'Save');

  await expect(page.getByText('Profile saved')).toBeVisible();
  expect(await session.get('/me')).toMatchObject({
    title: 'Leasing Agent',
    photoUrl: expect.stringContaining('/media/'),
  });
});

test('an admin adds an office and deletes it', async ({ page }) => {
  await signInAs(page, 'admin', '/admin/offices');

  await pressButton(page, 'Add an office');
  await page.getByLabel('Name', { exact: true }).fill('Tucson');
  await pressButton(page, 'Time zone');
  await page.getByRole('radio', { name: /^Arizona time/ }).click();
  await pressButton(page, 'Save');
  await pressButton(page, /^Tucson, Arizona time/);
  await pressButton(page, 'Delete office');
  await pressButton(page, 'Delete');

  await expect(page.getByText('Tucson deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Tucson/ })).toBeHidden();
});
