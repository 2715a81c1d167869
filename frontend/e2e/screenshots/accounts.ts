import { captureScreen, getAccount, test } from '../support';

test('sign in', async ({ page }) => {
  await page.goto('/');
  await captureScreen(page, 'sign-in', 'Welcome to Keyhall');

  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await captureScreen(page, 'sign-in-invalid', 'Enter your work email.');

  await page.getByLabel('Work email').fill(getAccount('agent').email);
  await page.getByLabel('Password', { exact: true }).fill('an incorrect password');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await captureScreen(page, 'sign-in-rejected', 'That email and password don’t match.');
});
