import type { Page } from '@playwright/test';

import { BROWSER_KEYS, NOTIFICATION_TAP_EVENT } from '../../dev/browserKeys';

/** Sets the answer to the notification prompt. Call it before the app opens. */
export async function answerNotificationPrompt(page: Page, answer: 'granted' | 'denied') {
  await page.addInitScript(({ key, value }) => localStorage.setItem(key, value), {
    key: BROWSER_KEYS.notificationPromptAnswer,
    value: answer,
  });
}

function writeStorage(page: Page, key: string, value: string) {
  return page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), { key, value });
}

/** Changes the permission as the system settings would, then returns to the app. */
export async function changeNotificationPermission(page: Page, permission: 'granted' | 'denied') {
  await writeStorage(page, BROWSER_KEYS.notificationPermission, permission);
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

export function tapNotification(page: Page, data: object) {
  return page.evaluate(
    ({ type, detail }) => window.dispatchEvent(new CustomEvent(type, { detail })),
    { type: NOTIFICATION_TAP_EVENT, detail: data },
  );
}

export async function launchFromNotification(page: Page, data: object) {
  await writeStorage(page, BROWSER_KEYS.launchNotification, JSON.stringify(data));
  await page.goto('/');
}

/** Opens the date field `label` and enters "2027-03-14", "09:30" or "2027-03-14T09:30". */
export async function fillDateTime(page: Page, label: string, value: string) {
  await page.getByRole('button', { name: new RegExp(`^${label}\\b`) }).click();
  await page.getByLabel(`${label} picker`).fill(value);
}

/** Runs `openPicker`, and answers the image or file picker that it opens with `file`. */
export async function chooseFile(
  page: Page,
  openPicker: () => Promise<unknown>,
  file: string | { name: string; mimeType: string; buffer: Buffer },
) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles(file);
}
