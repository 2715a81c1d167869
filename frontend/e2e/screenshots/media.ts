import path from 'node:path';

import type { Page } from '@playwright/test';

import {
  captureScreen,
  chooseFile,
  createApiSession,
  removeStubs,
  signInAs,
  stubError,
  stubLoading,
  test,
} from '../support';

const PHOTO_PATH = path.join(__dirname, '../../assets/icon.png');

async function openPhotoSheet(page: Page) {
  const { profile } = await createApiSession('admin');
  await signInAs(page, 'agent', `/conversations/with/${profile.id}`);
  await page.getByRole('button', { name: 'Attach a photo' }).click();
}

function choosePhoto(page: Page) {
  return chooseFile(
    page,
    () => page.getByRole('button', { name: 'Choose from library' }).click(),
    PHOTO_PATH,
  );
}

test('photo upload in progress', async ({ page }) => {
  await stubLoading(page, 'POST /media');
  await openPhotoSheet(page);
  await captureScreen(page, 'photo-source', 'Take a photo');
  await choosePhoto(page);
  await captureScreen(page, 'upload-progress', /^\d+%$/);
});

test('photo upload retried and viewed', async ({ page }) => {
  await stubError(page, 'POST /media');
  await openPhotoSheet(page);
  await choosePhoto(page);
  await captureScreen(page, 'upload-failed', 'Retry');

  await removeStubs(page);
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScreen(page, 'upload-ready', /^Ready$/);

  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('button', { name: 'Open photo' }).last().click();
  await page.getByRole('dialog').getByRole('img', { name: 'Open photo' }).waitFor();
  await captureScreen(page, 'image-viewer');
});
