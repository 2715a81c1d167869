import type { Page } from '@playwright/test';

import { blockApi, chooseFile, expect, signInAs, test, waitForCachedText } from '../support';

async function uploadSpreadsheet(page: Page, name: string) {
  await chooseFile(page, () => page.getByRole('button', { name: /^File\b/ }).click(), {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from('Item,Amount'),
  });
  await expect(page.getByRole('button', { name: 'File', exact: true })).toContainText(name);
}

test('an admin adds, replaces and deletes a file', async ({ page, secondPage }) => {
  await signInAs(page, 'admin', '/admin/resources');
  await page.getByRole('searchbox').fill('staging');
  await page.getByRole('button', { name: 'New resource' }).click();
  await page.getByRole('radiogroup', { name: 'Type' }).getByText('File').click();
  await uploadSpreadsheet(page, 'Staging budget.csv');
  await page.getByRole('radio', { name: 'Marketing' }).click();
  await page.getByRole('button', { name: 'Add to toolbox' }).click();

  await page.getByRole('button', { name: /^Staging budget/ }).click();
  await uploadSpreadsheet(page, 'budget-2.csv');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Resource saved')).toBeVisible();

  await signInAs(secondPage, 'agent', '/toolbox');
  await secondPage.getByRole('searchbox').fill('staging');
  const download = secondPage.waitForEvent('download');
  await secondPage.getByRole('button', { name: /^Staging budget/ }).click();
  expect((await download).suggestedFilename()).toBe('budget-2.csv');

  await page.getByRole('button', { name: /^Staging budget/ }).click();
  await page.getByRole('button', { name: 'Delete resource' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No resources match')).toBeVisible();
});

test('the toolbox can be searched after an offline start', async ({ page }) => {
  await signInAs(page, 'agent', '/toolbox');
  await waitForCachedText(page, 'Lockbox manager');
  await blockApi(page);
  await page.reload();

  await page.getByRole('searchbox').fill('lockbox');

  await expect(page.getByText('Offline').last()).toBeVisible();
  await expect(page.getByText('Lockbox manager')).toBeVisible();
});
