import { expect, type Page } from '@playwright/test';

export function getVideoTime(page: Page) {
  return page.locator('video:visible').evaluate((video: HTMLVideoElement) => video.currentTime);
}

/** Waits until the visible video has advanced. */
export async function waitForPlayback(page: Page) {
  await expect.poll(() => getVideoTime(page)).toBeGreaterThan(0);
  const startTime = await getVideoTime(page);
  await expect.poll(() => getVideoTime(page)).toBeGreaterThan(startTime);
}
