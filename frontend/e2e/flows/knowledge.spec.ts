import { createApiSession, expect, signInAs, test } from '../support';

test('an agent finds an article that an admin publishes', async ({ page, secondPage }) => {
  await signInAs(page, 'admin', '/admin/knowledge');
  await page.getByRole('button', { name: 'New article' }).click();
  await page.getByLabel('Title').fill('Aquarium care');
  await page.getByRole('radio', { name: 'Office' }).click();
  await page.getByLabel('Article text').fill('Feed the **guppies** at noon.');
  await page.getByRole('switch', { name: 'Publish now' }).click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(page.getByText('Article published')).toBeVisible();

  await signInAs(secondPage, 'agent', '/knowledge');
  await secondPage.getByPlaceholder('Search articles').fill('gupp');
  await secondPage.getByRole('button', { name: 'Aquarium care' }).click();

  await expect(secondPage.getByText('guppies', { exact: true })).toBeVisible();
});

test('a search without results continues in the assistant', async ({ page }) => {
  await signInAs(page, 'agent', '/knowledge');
  await page.getByPlaceholder('Search articles').fill('wat is my split on leases');

  await page.getByRole('button', { name: 'Ask the assistant' }).click();

  await expect(page.getByLabel('Ask me anything about policy')).toHaveValue(
    'wat is my split on leases',
  );
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByLabel('Ask me anything about policy')).toHaveValue('');
  await expect(page.getByRole('checkbox', { name: 'Not helpful' })).toBeVisible();
});

test('a citation opens a long article at its passage', async ({ page }) => {
  const passage = 'The terrarium is misted on Fridays.';
  const paddingText = 'Ferns need indirect light.\n\n'.repeat(60);
  const admin = await createApiSession('admin');
  const { id } = await admin.post('/articles', {
    title: 'Terrarium care',
    topic: 'office',
    body: `${paddingText}${passage}\n\n${paddingText}`,
    published: true,
  });

  const end = paddingText.length + passage.length;
  await signInAs(page, 'agent', `/articles/${id}?start=${paddingText.length}&end=${end}`);

  await expect(page.getByTestId('cited-passage').getByText(passage)).toBeInViewport();
});

test('an admin edits an article and restores its first revision', async ({ page }) => {
  const admin = await createApiSession('admin');
  const article = { title: 'Bonsai care', topic: 'office', body: 'Prune in spring.' };
  const { id } = await admin.post('/articles', article);
  await signInAs(page, 'admin', `/articles/${id}`);
  await page.getByRole('button', { name: 'Edit article' }).click();
  await page.getByLabel('Article text').fill('Prune in autumn.');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Manage article' }).click();
  await page.getByRole('button', { name: 'Revisions' }).click();
  await page.getByRole('button', { name: 'Revision 1' }).click();
  await page.getByRole('button', { name: 'Restore this revision' }).click();
  await page.getByRole('button', { name: 'Restore', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Revision 3' })).toBeVisible();
  expect(await admin.get(`/articles/${id}`)).toMatchObject(article);
});
