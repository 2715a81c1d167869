import { captureScreen, signInAs, stubEmptyList, test } from '../support';

test('drafts', async ({ page }) => {
  await signInAs(page, 'agent', '/drafts');
  await captureScreen(page, 'drafts', 'Social post');
  await page.getByText('Listing remarks').first().click();
  await captureScreen(page, 'draft', /No common Fair Housing risks/);
  await page.getByLabel('Your copy').fill('A bright condo in a safe neighborhood. No children.');
  await captureScreen(page, 'draft-flagged', 'Reconsider “No children”');
});

test('drafts empty', async ({ page }) => {
  await stubEmptyList(page, 'GET /drafts');
  await signInAs(page, 'agent', '/drafts');
  await captureScreen(page, 'drafts-empty', 'No drafts yet');
});
