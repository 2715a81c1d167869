import { captureScreen, pressButton, signInAs, stubResponse, test } from '../support';

test('more', async ({ page }) => {
  await signInAs(page, 'agent', '/more');
  await captureScreen(page, 'more', 'Your hub');

  await page.getByRole('button', { name: /^Sign out/ }).click();
  await captureScreen(page, 'sign-out', 'Sign out of Keyhall?');
});

test('more for staff', async ({ page }) => {
  await signInAs(page, 'staff', '/more');
  await captureScreen(page, 'more-staff', 'Escalation inbox');
});

test('today without a license', async ({ page }) => {
  const missingLicenseKinds = ['real_estate', 'insurance'];
  await stubResponse(page, 'GET /today', { items: [], missingLicenseKinds });
  await signInAs(page, 'agent');
  await captureScreen(page, 'today-card-no-license', 'Add your license');
  await pressButton(page, /^Today:/);
  await captureScreen(page, 'today-no-license', 'Real estate license');
});

test('not found', async ({ page }) => {
  await signInAs(page, 'agent', '/no-such-page');
  await captureScreen(page, 'not-found', 'We can’t find that page');
});

test('admin dashboard', async ({ page }) => {
  await signInAs(page, 'admin', '/admin');
  await captureScreen(page, 'admin-dashboard', 'Admin dashboard');
});
