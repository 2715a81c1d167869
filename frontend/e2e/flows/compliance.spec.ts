import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { chooseFile, createApiSession, expect, fillDateTime, signInAs, test } from '../support';
import { createAccount } from '../support/people';
import { buildPdf } from '../support/training';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).filter({ visible: true });
}

async function downloadText(page: Page, buttonName: string | RegExp): Promise<string> {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path(), 'utf8');
}

test('a must-read is confirmed from Today, and again after an edit', async ({
  page,
  secondPage,
}) => {
  const staff = await signInAs(secondPage, 'staff', '/posts/new');
  await secondPage.getByText('Announcement', { exact: true }).click();
  await secondPage.getByLabel('Message', { exact: true }).fill('Use the revised lead paint form.');
  await secondPage.getByRole('switch', { name: 'Must-read' }).click();
  await getButton(secondPage, 'Publish').click();
  await expect(secondPage.getByText('Published')).toBeVisible();

  await signInAs(page, 'agent');
  await getButton(page, /^Today:/).click();
  await getButton(page, /^Use the revised lead paint form/).click();
  await getButton(page, 'I have read this').click();
  await expect(page.getByText(/^You confirmed on/).filter({ visible: true })).toBeVisible();

  const postPath = new URL(page.url()).pathname;
  await staff.patch(postPath, { body: 'Use the 2027 lead paint form.' });
  await secondPage.goto(postPath);
  await getButton(secondPage, 'Edited: ask everyone again').click();
  await getButton(secondPage, /^Ask again$/).click();
  await expect(secondPage.getByText('Everyone was asked again')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'I have read this')).toBeVisible();

  await getButton(secondPage, 'Who read it').click();
  await getButton(secondPage, /^Remind \d+ people/).click();
  await getButton(secondPage, /^Remind$/).click();
  await expect(secondPage.getByText(/^Reminded \d+ people/)).toBeVisible();
  await staff.delete(postPath);
});

test('a confirmed article appears in the exported record', async ({ page }) => {
  const admin = await createApiSession('admin');
  const { id } = await admin.post('/articles', {
    title: 'Aquarium upkeep',
    topic: 'office',
    body: 'Feed the lobby fish once a day.',
    published: true,
    requiresConfirmation: true,
  });
  await signInAs(page, 'agent', `/articles/${id}`);

  await getButton(page, 'I have read this').click();
  await expect(page.getByText(/^You confirmed on/).filter({ visible: true })).toBeVisible();
  await admin.patch(`/articles/${id}`, { archived: true });
  await page.goto('/records/me');
  await getButton(page, 'Export record').click();

  expect(await downloadText(page, /^CSV/)).toContain('"Aquarium upkeep","Confirmed"');
});

test('a new license is verified, and the audit log shows it', async ({ page, secondPage }) => {
  await signInAs(page, await createAccount(page, 'Aaron Ångström'), '/licenses');
  await getButton(page, 'Add a license').click();
  await getButton(page, /^State/).click();
  await page.getByRole('radio', { name: 'Alaska' }).click();
  await page.getByLabel('License number').fill('000417');
  await fillDateTime(page, 'Expiry date', '2099-05-31');
  await page.getByText('Attach a PDF instead').click();
  const proof = { name: 'license.pdf', mimeType: 'application/pdf', buffer: buildPdf(1) };
  await chooseFile(page, () => getButton(page, /^Proof/).click(), proof);
  await expect(page.getByRole('button', { name: 'Proof', exact: true })).toContainText(proof.name);
  await getButton(page, 'Save').click();
  await expect(getButton(page, /No\. 000417.*Not verified/)).toBeVisible();

  await signInAs(secondPage, 'admin', '/compliance');
  await secondPage.getByRole('radio', { name: /^To verify/ }).click();
  await getButton(secondPage, /^Aaron Ångström/).click();
  await getButton(secondPage, /^AK real estate license/).click();
  await getButton(secondPage, 'Mark as verified').click();
  await expect(getButton(secondPage, 'Clear verification')).toBeVisible();
  await getButton(secondPage, 'Open the PDF').click();
  await expect(secondPage.frameLocator('iframe').getByText('Sheet 1')).toBeAttached();

  await secondPage.goto('/admin/audit');
  await secondPage.getByPlaceholder('Search for a person or title').fill('angstrom');
  await expect(secondPage.getByText('Role changed')).toHaveCount(0);
  await expect(secondPage.getByText('Verified: No → Yes')).toHaveCount(1);
  expect(await downloadText(secondPage, 'Export as CSV')).toContain(
    '"License verified","Aaron Ångström: AK real estate license"',
  );
});

test('the article editor asks for confirmation', async ({ page }) => {
  const admin = await createApiSession('admin');
  const article = { title: 'Koi pond', topic: 'office', body: 'Skim it weekly.', published: true };
  const { id } = await admin.post('/articles', article);
  await signInAs(page, 'admin', `/articles/${id}`);

  await getButton(page, 'Edit article').click();
  await page.getByRole('switch', { name: 'Must-read' }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Who read it')).toBeVisible();
  await admin.patch(`/articles/${id}`, { archived: true });
});
