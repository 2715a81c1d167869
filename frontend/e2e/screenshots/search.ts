import { captureScreen, goOffline, signInAs, stubError, stubLoading, test } from '../support';

test('search', async ({ page }) => {
  await signInAs(page, 'agent', '/');
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await captureScreen(page, 'start', 'Find anything');

  const field = page.getByPlaceholder('Search Keyhall');
  await field.fill('buyer');
  await page.getByRole('button', { name: 'See all in Articles' }).waitFor();
  await captureScreen(page, 'results');
  await page.mouse.move(180, 500);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'results-end');

  await page.getByRole('radio', { name: 'Articles' }).click();
  await captureScreen(page, 'one-kind');

  await page.getByRole('radio', { name: 'All' }).click();
  await field.fill('jordna');
  await captureScreen(page, 'similar-spelling', /similar spelling/);

  await page.getByRole('button', { name: /^Jordan Ellis/ }).click();
  await page.goBack();
  await field.fill('');
  await captureScreen(page, 'recent', 'Recent');

  await field.fill('xylophone');
  await captureScreen(page, 'no-results', /No results for/);
  await page.getByRole('radio', { name: 'People' }).click();
  await captureScreen(page, 'no-results-of-kind', 'Search everything');
  await page.getByRole('button', { name: 'Search everything' }).click();

  await stubLoading(page, 'GET /search');
  await field.fill('escrow');
  await page.getByLabel('Loading', { exact: true }).waitFor();
  await captureScreen(page, 'loading');
  await stubError(page, 'GET /search');
  await field.fill('earnest');
  await captureScreen(page, 'error', 'Retry');

  await goOffline(page);
  await field.fill('lockbox');
  await captureScreen(page, 'offline', 'Retry');
});
