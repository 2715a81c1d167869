import {
  captureScreen,
  createApiSession,
  goOffline,
  signInAs,
  stubEmptyList,
  test,
} from '../support';

test('toolbox', async ({ page }) => {
  await signInAs(page, 'agent', '/toolbox');
  await captureScreen(page, 'list', 'Seller net sheet');
  await page.getByRole('button', { name: /^Wire fraud notice/ }).click();
  await captureScreen(page, 'pdf', 'Page 1 of 1');
  await page.getByRole('button', { name: 'Back' }).last().click();
  await page.getByRole('searchbox').fill('open house');
  await page.getByRole('button', { name: /^Open house sign,/ }).click();
  await captureScreen(page, 'image', 'Updated');
  await page.getByRole('button', { name: 'Back' }).last().click();
  await goOffline(page);
  await captureScreen(page, 'offline-search', 'Offline');
});

test('link opened from the search', async ({ page }) => {
  const { items } = await (await createApiSession('agent')).get('/resources');
  const link = items.find(({ title }: { title: string }) => title === 'Lockbox manager');
  await signInAs(page, 'agent', `/toolbox/${link.id}`);
  await captureScreen(page, 'link', 'Open link');
});

test('empty toolbox', async ({ page }) => {
  await stubEmptyList(page, 'GET /resources');
  await signInAs(page, 'agent', '/toolbox');
  await captureScreen(page, 'empty', 'No resources yet');
});

test('resource administration', async ({ page }) => {
  await signInAs(page, 'admin', '/admin/resources');
  await captureScreen(page, 'admin-list', 'Seller net sheet');
  await page.getByRole('button', { name: /^Seller net sheet/ }).click();
  await captureScreen(page, 'admin-edit', 'Tap to replace it');
  await page.goto('/admin/resources/new');
  await page.getByRole('button', { name: 'Add to toolbox' }).click();
  await captureScreen(page, 'admin-errors', 'Enter a title.');
});
