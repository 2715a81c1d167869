import type { BrowserContextOptions } from '@playwright/test';

import { BROWSER_KEYS } from '../../dev/browserKeys';

export const API_PORT = process.env.E2E_API_PORT ?? '8090';
export const APP_PORT = process.env.E2E_APP_PORT ?? '8091';
export const DATABASE_URL = process.env.E2E_DATABASE_URL ?? 'postgresql://localhost/keyhall_e2e';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;

const [width = 390, height = 844] = process.env.E2E_VIEWPORT?.split('x').map(Number) ?? [];

/** A browser profile whose localStorage holds the API's address and `entries`. */
export function createStorageState(entries: Record<string, string> = {}) {
  const localStorage = Object.entries({ [BROWSER_KEYS.apiUrl]: API_URL, ...entries }).map(
    ([name, value]) => ({ name, value }),
  );
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

export const DEVICE_OPTIONS = {
  baseURL: APP_URL,
  viewport: { width, height },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/Chicago',
  contextOptions: { reducedMotion: 'reduce' },
  storageState: createStorageState(),
} satisfies BrowserContextOptions & { contextOptions: BrowserContextOptions };
