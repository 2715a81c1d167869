import type { Page } from '@playwright/test';

import {
  captureScreen,
  createApiSession,
  signInAs,
  stubEmptyList,
  stubError,
  test,
} from '../support';

async function findArticle(query: string, status = 'published') {
  const admin = await createApiSession('admin');
  const { items } = await admin.get(`/articles?query=${query}&status=${status}`);
  return admin.get(`/articles/${items[0].id}`);
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

test('browse and search', async ({ page }) => {
  await signInAs(page, 'agent', '/knowledge');
  await captureScreen(page, 'knowledge', 'Annual commission cap');
  await page.getByPlaceholder('Search articles').fill('zeppelin');
  await captureScreen(page, 'knowledge-no-matches', 'No articles match');
});

test('knowledge empty and failed', async ({ page }) => {
  await stubEmptyList(page, 'GET /articles');
  await stubEmptyList(page, 'GET /article-topics');
  await signInAs(page, 'agent', '/knowledge');
  await captureScreen(page, 'knowledge-empty', 'No articles yet');
  await stubError(page, 'GET /articles');
  await page.getByPlaceholder('Search articles').fill('splits');
  await captureScreen(page, 'knowledge-error', 'Couldn’t load this');
});

test('article', async ({ page }) => {
  const { id, body } = await findArticle('splits');
  const start = body.indexOf('Sales that began');
  await signInAs(page, 'agent', `/articles/${id}`);
  await captureScreen(page, 'article', 'Standard plans');
  await page.goto(`/articles/${id}?start=${start}&end=${start + 20}`);
  await captureScreen(page, 'article-cited', 'Cited passage');
});

test('admin lists', async ({ page }) => {
  await signInAs(page, 'admin', '/admin/knowledge');
  await captureScreen(page, 'admin-articles', 'Annual commission cap');
  await page.getByRole('radio', { name: 'Unanswered' }).click();
  await captureScreen(page, 'admin-unanswered', /soccer team/);
  await page.getByRole('radio', { name: 'Glossary' }).click();
  await captureScreen(page, 'admin-glossary', 'back-office portal');
  await pressButton(page, /transaction coordinator/);
  await captureScreen(page, 'admin-glossary-entry', 'Terms that mean the same');
});

test('manage an article', async ({ page }) => {
  const { id } = await findArticle('splits');
  await signInAs(page, 'admin', `/articles/${id}`);
  await pressButton(page, 'Manage article');
  await captureScreen(page, 'article-actions', 'Phrasings');
  await pressButton(page, /Revisions/);
  await captureScreen(page, 'revisions', 'Current');
  await pressButton(page, /Revision 1/);
  await captureScreen(page, 'revision', 'Restore this revision');
  await page.goto(`/admin/articles/${id}/phrasings`);
  await captureScreen(page, 'phrasings', 'What is my cut of a sale?');
});

test('editor', async ({ page }) => {
  const { id, body } = await findArticle('staging', 'draft');
  const admin = await signInAs(page, 'admin', `/articles/${id}`);
  await captureScreen(page, 'article-draft', 'Labelling');
  await pressButton(page, 'Edit article');
  await captureScreen(page, 'editor', 'Article text');
  await page.getByRole('radio', { name: 'Preview' }).click();
  await captureScreen(page, 'editor-preview');
  await page.getByLabel('Title').fill('Virtual staging rules');
  await admin.patch(`/articles/${id}`, { body: `${body}\n- The original photo is kept.` });
  await pressButton(page, 'Save');
  await captureScreen(page, 'editor-conflict', 'Edited by someone else');
  await pressButton(page, 'Review');
  await captureScreen(page, 'editor-conflict-review', 'Their version');
});

test('new article', async ({ page }) => {
  await signInAs(page, 'admin', '/admin/articles/new');
  await pressButton(page, 'Save draft');
  await captureScreen(page, 'editor-errors', 'Enter a title.');
});

test('admin lists empty', async ({ page }) => {
  const { id } = await findArticle('lockboxes');
  for (const path of ['/articles', '/unanswered-questions', '/glossary-entries']) {
    await stubEmptyList(page, `GET ${path}`);
  }
  await signInAs(page, 'admin', '/admin/knowledge');
  await captureScreen(page, 'admin-articles-empty', 'Nothing published yet');
  await page.getByRole('radio', { name: 'Unanswered' }).click();
  await captureScreen(page, 'admin-unanswered-empty', 'No unanswered questions');
  await page.getByRole('radio', { name: 'Glossary' }).click();
  await captureScreen(page, 'admin-glossary-empty', 'No terms yet');
  await page.goto(`/admin/articles/${id}/phrasings`);
  await captureScreen(page, 'phrasings-empty', 'No phrasings yet');
});
