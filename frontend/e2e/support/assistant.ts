import { expect, type Page } from '@playwright/test';

/** Sends `text` from the Assistant tab and waits for the server's answer. */
export async function askAssistant(page: Page, text: string) {
  await page.getByLabel('Ask me anything about policy').fill(text);
  const response = page.waitForResponse(
    (candidate) => candidate.request().method() === 'POST' && candidate.url().endsWith('/turns'),
  );
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await response;
  await expect(page.getByText('Thinking…')).toBeHidden();
}
