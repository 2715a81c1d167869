import { BROWSER_KEYS } from '../../dev/browserKeys';
import {
  answerNotificationPrompt,
  captureScreen,
  createApiSession,
  goOffline,
  pressButton,
  signInAs,
  stubError,
  stubLoading,
  test,
  waitForCachedText,
} from '../support';
import { EMPTY_API_URL, startEmptyApi } from '../support/emptyApi';
import { createStorageState } from '../support/environment';
import {
  chooseRoster,
  createAccount,
  createEmail,
  NEW_PASSWORD,
  readMailedCode,
  verifyEmail,
} from '../support/people';

const ROSTER = `Name,Email,Role,Office,Team,License no.
Imani Walker,imani.walker@larkspur.example,Agent,Downtown,Relocation,0614
Bram de Vries,bram.devries@larkspur.example,Admin,Foothills,Leadership,0733
Lucía Ortega,lucia.ortega@larkspur,Agent,Downtown,Residential,0921
Sam Whitaker,sam.whitaker@larkspur.example,Agent,Lakeway,Residential,0348
Jordan Ellis,jordan.ellis@larkspur.example,Agent,Downtown,Residential,0152
`;

test('account setup', async ({ page }) => {
  const email = createEmail();
  await (await createApiSession('admin')).post('/invitations', { email, name: 'Yara Nasser' });
  await page.goto('/');
  await captureScreen(page, 'sign-in', 'Continue with company sign-in');
  await pressButton(page, 'Set up your account');
  await page.getByLabel('Your work email').fill(email);
  await captureScreen(page, 'set-up-email', 'Step 1 of 3');
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Code', { exact: true }).fill('00000000');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'set-up-code-wrong', 'That code is wrong');
  await page.getByLabel('Code', { exact: true }).fill(await readMailedCode(email));
  await pressButton(page, 'Continue');
  await captureScreen(page, 'set-up-password', 'Almost there');
});

test('directory', async ({ page }) => {
  await signInAs(page, 'staff', '/directory');
  await captureScreen(page, 'directory', 'Aaliyah Brooks');
  await page.getByLabel('Team: All teams').click();
  await captureScreen(page, 'directory-team-filter', 'Leadership');
  await pressButton(page, 'Close');
  await page.getByRole('checkbox', { name: 'Deactivated' }).click();
  await captureScreen(page, 'directory-deactivated', 'No one to show');
  await page.getByRole('checkbox', { name: 'Deactivated' }).click();
  await page.getByRole('searchbox').first().fill('zzz');
  await captureScreen(page, 'directory-no-matches', 'No one found');
  await waitForCachedText(page, 'marian.kovac');
  await goOffline(page);
  await page.getByRole('searchbox').fill('Mari');
  await captureScreen(page, 'directory-offline', 'Marián Kováč');
  await pressButton(page, /^Marián Kováč/);
  await captureScreen(page, 'profile-offline', 'Call');
});

test('directory loading', async ({ page }) => {
  await stubLoading(page, 'GET /profiles');
  await signInAs(page, 'agent', '/directory');
  await captureScreen(page, 'directory-loading', 'Directory');
});

test('directory error', async ({ page }) => {
  await stubError(page, 'GET /profiles');
  await signInAs(page, 'agent', '/directory');
  await captureScreen(page, 'directory-error', 'Retry');
});

test('profile', async ({ page }) => {
  await signInAs(page, 'admin', '/directory');
  await pressButton(page, /^Caleb Redhawk/);
  await captureScreen(page, 'profile', 'Call');
});

test('settings', async ({ page }) => {
  await answerNotificationPrompt(page, 'denied');
  await signInAs(page, 'agent', '/settings');
  await captureScreen(page, 'settings', 'Notifications off');
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'edit-profile', 'Set by an admin');
  await pressButton(page, 'Back');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'change-password', 'Current password');
});

test('devices', async ({ page }) => {
  await signInAs(page, await createAccount(page, 'Wren Castellanos'), '/settings/devices');
  await captureScreen(page, 'devices', 'This device');
});

test('users', async ({ page }) => {
  await signInAs(page, 'admin', '/admin/users');
  await captureScreen(page, 'users', 'Aaliyah Brooks');
  await pressButton(page, /^Camille Rousseau/);
  await captureScreen(page, 'user', 'Deactivate account');
  await pressButton(page, 'Deactivate account');
  await captureScreen(page, 'user-deactivation', 'Their posts and records stay');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: /^Invited/ }).click();
  await captureScreen(page, 'users-invited', 'Elena Petrova');
  await pressButton(page, /^Beth Ostrowski/);
  await captureScreen(page, 'invitation-actions', 'Resend invitation');
  await pressButton(page, 'Close');
  await page.getByRole('radio', { name: /^Deactivated/ }).click();
  await captureScreen(page, 'users-deactivated', 'No one is deactivated');
  await pressButton(page, 'Invite someone');
  await captureScreen(page, 'invite', 'Send invitation');
});

test('roster import', async ({ page }) => {
  await signInAs(page, 'admin', '/admin/users/import');
  await captureScreen(page, 'roster', 'Invite everyone at once');
  await chooseRoster(page, 'Name,Phone\n');
  await captureScreen(page, 'roster-unreadable', 'No column is headed');
  await chooseRoster(page, ROSTER);
  await captureScreen(page, 'roster-preview', 'Invite 2 people');
});

test('offices and teams', async ({ page }) => {
  await signInAs(page, 'admin', '/admin/offices');
  await captureScreen(page, 'offices', /\d+ people/);
  await pressButton(page, /^Foothills/);
  await captureScreen(page, 'office', 'once it is empty');
  await pressButton(page, 'Time zone');
  await captureScreen(page, 'office-time-zone', 'Eastern time');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Teams' }).click();
  await captureScreen(page, 'teams', 'Residential');
});

test.describe('a new brokerage', () => {
  const adminEmail = 'olive@oak.example';
  let stopApi: (() => Promise<void>) | undefined;

  test.use({ storageState: createStorageState({ [BROWSER_KEYS.apiUrl]: EMPTY_API_URL }) });
  test.beforeAll(async () => {
    stopApi = await startEmptyApi(adminEmail);
  });
  test.afterAll(() => stopApi?.());

  test('empty lists and the first roster', async ({ page }) => {
    test.slow();
    await page.goto('/set-up-account');
    await verifyEmail(page, adminEmail, { apiUrl: EMPTY_API_URL });
    await page.getByLabel('Full name').fill('Olive Owner');
    await page.getByLabel('New password').fill(NEW_PASSWORD);
    await pressButton(page, 'Create my account');
    await page.getByRole('tab', { name: 'Admin' }).waitFor();

    for (const [name, path, visibleText] of [
      ['directory', '/directory', 'Olive Owner'],
      ['offices', '/admin/offices', 'No offices yet'],
      ['invitations', '/admin/users?status=invited', 'No open invitations'],
      ['invite', '/admin/users/invite', 'Send invitation'],
      ['license-roster', '/compliance', 'No agents here'],
      ['record', '/records/me', 'No courses or confirmations yet'],
      ['resources', '/admin/resources', 'No resources yet'],
    ] as const) {
      await page.goto(path);
      await captureScreen(page, `new-${name}`, visibleText);
    }

    await page.goto('/admin/users?status=invited');
    await pressButton(page, 'Import roster');
    await chooseRoster(page, ROSTER);
    await captureScreen(page, 'new-roster-offices', 'Offices to add first');
    await pressButton(page, /^Add Downtown/);
    await captureScreen(page, 'new-office', 'This is my office');
    await pressButton(page, 'Save');
    await captureScreen(page, 'new-roster-ready', 'Invite 2 people');
    await pressButton(page, 'Invite 2 people');
    await pressButton(page, 'Send invitations');
    await captureScreen(page, 'new-invited', 'Invited 2 people');
  });
});
