import { expect, type Page, type Route } from '@playwright/test';

import { API_URL } from './environment';

/** `route` is `'GET /posts'`; `*` stands for one path segment, and the query is ignored. */
async function interceptApi(page: Page, route: string, handle: (route: Route) => unknown) {
  const [method, path = ''] = route.split(' ');
  const pathPattern = new RegExp(`^${path.replaceAll('*', '[^/]+')}$`);
  await page.route(
    (url) => url.origin === API_URL && pathPattern.test(url.pathname),
    (intercepted) =>
      intercepted.request().method() === method ? handle(intercepted) : intercepted.fallback(),
  );
}

export function stubResponse(page: Page, route: string, json: unknown, status = 200) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return interceptApi(page, route, (intercepted) => intercepted.fulfill({ status, json, headers }));
}

export function stubEmptyList(page: Page, route: string) {
  return stubResponse(page, route, { items: [], nextCursor: null });
}

export function stubError(page: Page, route: string, status = 503, code = 'service_unavailable') {
  return stubResponse(page, route, { code, message: code }, status);
}

/** Leaves the request unanswered. */
export function stubLoading(page: Page, route: string) {
  return interceptApi(page, route, () => undefined);
}

export function removeStubs(page: Page) {
  return page.unrouteAll({ behavior: 'ignoreErrors' });
}

/** Turns off the device's network. The page cannot be reloaded then; see `blockApi`. */
export function goOffline(page: Page) {
  return page.context().setOffline(true);
}

export function goOnline(page: Page) {
  return page.context().setOffline(false);
}

/** Makes the API unreachable from the next page load on, until `removeStubs`: an offline cold start. */
export async function blockApi(page: Page) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
}

/** Waits until the persisted cache, which is written once a second, contains `text`. */
export async function waitForCachedText(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(text);
}
