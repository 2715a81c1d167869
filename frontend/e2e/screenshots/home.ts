import { captureScreen, signInAs, test } from '../support';

test('more', async ({ page }) => {
  await signInAs(page, 'agent', '/more');
  await captureScreen(page, 'more', 'Your hub');

  await page.getByRole('button', { name: /^Sign out/ }).click();
  await captureScreen(page, 'sign-out', 'Sign out of Keyhall?');
});

test('not found', async ({ page }) => {
  await signInAs(page, 'agent', '/no-such-page');
  await captureScreen(page, 'not-found', 'We can’t find that page');
});

test('admin dashboard', async ({ page }) => {
  await signInAs(page, 'admin', '/admin');
  await captureScreen(page, 'admin-dashboard', 'Admin dashboard');
});
