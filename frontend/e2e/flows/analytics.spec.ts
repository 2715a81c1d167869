import { expect, signInAs, test } from '../support';

test('an admin follows a figure to its list, in the chosen period', async ({ page }) => {
  await signInAs(page, 'admin', '/admin');
  await page.getByRole('button', { name: 'Open analytics' }).click();
  await page.getByRole('radio', { name: '90 days' }).click();
  await page.getByRole('button', { name: /^AI questions.*prior 90d/ }).click();

  await expect(page).toHaveURL(/questions\?days=90/);
  await expect(page.getByText(/Answered from this article/).first()).toBeVisible();
});

test('the dashboard leads to a draft article that awaits review', async ({ page }) => {
  const admin = await signInAs(page, 'admin', '/more');
  await admin.post('/articles', { title: 'Aardvark policy', topic: 'office', body: 'Draft.' });

  await page.goto('/admin');
  await page.getByRole('button', { name: /draft articles?, Review/ }).click();

  await expect(page.getByText('Aardvark policy')).toBeVisible();
});

test('the dashboard leads to the open escalations of all teams', async ({ page }) => {
  await signInAs(page, 'admin', '/admin');
  await page.getByRole('button', { name: /open escalation/ }).click();

  await expect(page.getByRole('radio', { name: 'All teams' })).toBeChecked();
});
