import { test as baseTest, type BrowserContext, type Page } from '@playwright/test';

import { createApiSession, type Actor, type ApiSession } from './accounts';
import { createStorageState } from './environment';
import { BROWSER_KEYS } from '../../dev/browserKeys';

/** Stores a session of `actor` on the device and opens `path`. Returns the same session for API calls. */
export async function signInAs(page: Page, actor: Actor, path = '/'): Promise<ApiSession> {
  const session = await createApiSession(actor);
  await page.context().setStorageState(
    createStorageState({
      [BROWSER_KEYS.token]: session.token,
      'session:profile': JSON.stringify(session.profile),
    }),
  );
  await page.goto(path);
  return session;
}

/** Playwright's `test`, plus `secondPage`: another phone, with its own storage. */
export const test = baseTest.extend<{ secondPage: Page }>({
  secondPage: async ({ browser }, providePage) => {
    const context: BrowserContext = await browser.newContext();
    await providePage(await context.newPage());
    await context.close();
  },
});
