import type { Page } from '@playwright/test';

import { createApiSession, expect, test } from '../support';
import { API_URL } from '../support/environment';
import { buildPdf, uploadContent } from '../support/training';

/** Opens the viewer page as a phone's WebView does, and returns the messages that it posts. */
async function openViewer(page: Page, content: Buffer) {
  const session = await createApiSession('agent');
  const link = await session.post(`${await uploadContent(session, content)}/link`);
  const messages: unknown[] = [];
  await page.exposeFunction('recordMessage', (data: string) => messages.push(JSON.parse(data)));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (d) => recordMessage(d) }');
  await page.goto(`${API_URL}/document-viewer/index.html#file=${encodeURIComponent(link.url)}`);
  return messages;
}

test('the viewer reports a one-page PDF at its last page, using only the API', async ({ page }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  const messages = await openViewer(page, buildPdf(1));

  await expect.poll(() => messages).toEqual([{ type: 'page', page: 1, pageCount: 1 }]);
  await expect(page.getByText('Sheet 1')).toBeAttached();
  expect([...origins]).toEqual([API_URL]);
});

test('the viewer scrolls through 200 pages and keeps few of them rendered', async ({ page }) => {
  const messages = await openViewer(page, buildPdf(200));
  await expect.poll(() => messages).toEqual([{ type: 'page', page: 1, pageCount: 200 }]);

  for (const pageNumber of [25, 50, 75, 100, 125, 150, 175, 200]) {
    const sheet = page.locator(`.page[data-page-number="${pageNumber}"]`);
    await sheet.evaluate((element) => element.scrollIntoView());
    await expect(sheet.locator('canvas')).toBeVisible();
  }

  await expect.poll(() => messages.at(-1)).toEqual({ type: 'page', page: 200, pageCount: 200 });
  expect(await page.locator('.page canvas').count()).toBeLessThanOrEqual(12);
});

test('the viewer reports a broken PDF', async ({ page }) => {
  const messages = await openViewer(page, Buffer.from('%PDF-1.4\nThis is not a document.'));

  await expect.poll(() => messages).toEqual([{ type: 'error', reason: 'invalid' }]);
});
