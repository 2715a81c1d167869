import { createApiSession, expect, signInAs, test } from '../support';

test('an agent searches from the feed and pages through one kind', async ({ page }) => {
  const admin = await createApiSession('admin');
  for (const number of [1, 2, 3, 4]) {
    const article = { title: `Pergola permit ${number}`, topic: 'office', published: true };
    await admin.post('/articles', { ...article, body: `File form ${number} at the café.` });
  }
  await admin.post('/articles', { title: 'Pergola draft', topic: 'office', body: 'Not ready.' });

  await signInAs(page, 'agent', '/');
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByPlaceholder('Search Keyhall').fill('PERG');
  await page.getByRole('button', { name: 'See all in Articles' }).click();

  await expect(page.getByRole('button', { name: /^Pergola/ })).toHaveCount(4);
  await page.getByRole('button', { name: /^Pergola permit 4/ }).click();
  await expect(page).toHaveURL(/\/articles\//);
});

test('a misspelled name finds the person', async ({ page }) => {
  await signInAs(page, 'agent', '/search');
  await page.getByPlaceholder('Search Keyhall').fill('whitfeild');
  await page.getByRole('button', { name: /^Dana Whitfield/ }).click();

  await expect(page).toHaveURL(/\/directory\//);
});

test('a search without results carries its text to the assistant', async ({ page }) => {
  await signInAs(page, 'agent', '/');
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByPlaceholder('Search Keyhall').fill('xylophone');
  await page.getByRole('button', { name: 'Ask the assistant' }).click();

  await expect(page.getByPlaceholder('Ask me anything about policy')).toHaveValue('xylophone');
});
