import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { createApiSession, getRecordedMail, type Account, type Role } from './accounts';
import { pressButton } from './controls';
import { chooseFile } from './device';
import { API_URL } from './environment';

export const NEW_PASSWORD = 'a new long password';

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@larkspur.example`;
}

/** Waits for the first code mailed to `email` after `skippedCount` earlier ones. */
export async function readMailedCode(
  email: string,
  { skippedCount = 0, apiUrl = API_URL } = {},
): Promise<string> {
  async function findCode(): Promise<string> {
    const messages: { recipient: string; body: string }[] = await getRecordedMail(apiUrl);
    const codes = messages
      .filter(({ recipient }) => recipient === email)
      .flatMap(({ body }) => body.match(/^\d{8}$/m) ?? []);
    return codes[skippedCount] ?? '';
  }
  await expect.poll(findCode).not.toBe('');
  return findCode();
}

/** Completes the email and code steps of "Set up your account" or "Forgot password?". */
export async function verifyEmail(
  page: Page,
  email: string,
  mailOptions?: Parameters<typeof readMailedCode>[1],
) {
  await page.getByLabel('Your work email').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Code', { exact: true }).fill(await readMailedCode(email, mailOptions));
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
}

/** A new person, for a flow that must not change the test logins. */
export async function createAccount(page: Page, name: string, role: Role = 'agent') {
  const account: Account = { email: createEmail(), password: NEW_PASSWORD };
  await (await createApiSession('admin')).post('/invitations', { email: account.email, role });
  await page.request.post(`${API_URL}/auth/codes`, { data: { email: account.email } });
  await page.request.post(`${API_URL}/auth/set-password`, {
    data: { ...account, name, code: await readMailedCode(account.email), deviceName: 'Pixel 8' },
    failOnStatusCode: true,
  });
  return account;
}

export function chooseRoster(page: Page, content: string) {
  const file = { name: 'Spring roster.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  return chooseFile(page, () => pressButton(page, 'Choose a CSV file'), file);
}
