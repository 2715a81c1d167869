import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import {
  chooseFile,
  createApiSession,
  expect,
  getAccount,
  goOffline,
  goOnline,
  pressButton,
  signInAs,
  test,
} from '../support';
import { API_URL } from '../support/environment';
import {
  assignNewCourse,
  buildPdf,
  createVideoModule,
  uploadContent,
  VIDEO_PATH,
} from '../support/training';

const LEARNER = getAccount('agent', 1);

async function startCourse(page: Page, modules: object[]) {
  const admin = await createApiSession('admin');
  const coursePath = await assignNewCourse(admin, await createApiSession(LEARNER), modules);
  await signInAs(page, LEARNER, coursePath);
  await pressButton(page, 'Start course');
}

async function startVideoCourse(page: Page, otherModules: object[] = []) {
  const videoModule = await createVideoModule(await createApiSession('admin'));
  await startCourse(page, [videoModule, ...otherModules]);
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
}

/** Plays the four-second video and pauses it at `seconds`. */
async function playUntil(page: Page, seconds: number) {
  const paused = page.locator('video').evaluate(
    (video: HTMLVideoElement, end) =>
      new Promise<void>((resolve) => {
        const timer = setInterval(() => {
          if (video.currentTime >= end) {
            clearInterval(timer);
            video.pause();
            resolve();
          }
        }, 10);
      }),
    seconds,
  );
  await pressButton(page, /^(Play|Resume at .*)$/);
  await paused;
}

test('acceptance 9: watching 95% and scoring 4 of 5 completes the assignment', async ({ page }) => {
  const questions = [1, 2, 3, 4, 5].map((number) => ({
    prompt: `Prompt ${number}`,
    options: ['Right', 'Wrong'],
    correctIndex: 0,
  }));
  await startVideoCourse(page, [{ kind: 'quiz', title: 'Check', questions }]);

  await playUntil(page, 3.8);
  await pressButton(page, 'Next: Check');
  for (const [index, answer] of ['Right', 'Right', 'Wrong', 'Right', 'Right'].entries()) {
    await expect(page.getByText(`Prompt ${index + 1}`)).toBeVisible();
    await page.getByRole('radio', { name: answer }).click();
    await pressButton(page, index === 4 ? 'Submit answers' : 'Next question');
  }

  await expect(page.getByText('4 of 5 correct. The pass mark is 80%.')).toBeVisible();
  await pressButton(page, 'Get your certificate');
  await expect(page.getByText(/^Completed .* scored\s80%$/)).toBeVisible();
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share certificate');
  expect(readFileSync(await (await download).path(), 'latin1')).toMatch(/^%PDF-/);
});

test('seeking to the end does not finish a video', async ({ page }) => {
  await startVideoCourse(page);
  await page.locator('video').evaluate((video: HTMLVideoElement) => {
    video.addEventListener('playing', () => (video.currentTime = 3.2), { once: true });
  });
  const response = page.waitForResponse((reply) => reply.request().method() === 'PUT');

  await playUntil(page, 4);

  expect((await (await response).json()).assignment.modules[0].watchedSec).toBeLessThan(2);
});

test('progress made offline is sent later, and the video resumes there', async ({ page }) => {
  await startVideoCourse(page);
  await goOffline(page);
  await playUntil(page, 2.2);
  await expect(page.getByText(/saved on this phone/)).toBeVisible();

  await goOnline(page);

  await expect(page.getByText('50% watched', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Continue');
  await expect(page.locator('video')).toHaveJSProperty('currentTime', 2);
});

test('a document is done at its last page', async ({ page }) => {
  const mediaUrl = await uploadContent(await createApiSession('admin'), buildPdf(4));
  await startCourse(page, [{ kind: 'document', title: 'Handout', mediaUrl }]);
  await expect(page.getByText('Page 1 of 4')).toBeVisible();
  await expect(page.getByText(/Read to the last page/)).toBeVisible();

  await page.frameLocator('iframe').getByRole('main').press('End');

  await pressButton(page, 'Get your certificate');
  await expect(page.getByRole('button', { name: 'Share certificate' })).toBeVisible();
});

test('an admin builds, publishes and assigns a course', async ({ page }) => {
  const admin = await signInAs(page, 'admin', '/admin/courses/new');
  const link = await admin.post(`${(await createVideoModule(admin)).mediaUrl}/link`);
  async function addModule(kind: string, title: string, fillFields: () => Promise<unknown>) {
    await pressButton(page, 'Add module');
    await pressButton(page, new RegExp(`^${kind},`));
    await page.getByRole('textbox', { name: 'Title' }).fill(title);
    await fillFields();
    await pressButton(page, 'Save module');
    await expect(page.getByRole('button', { name: new RegExp(`^${title}, \\d`) })).toBeVisible();
  }

  await page.getByRole('textbox', { name: 'Title' }).fill('Lockbox rules');
  await pressButton(page, 'Create course');
  await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();
  await addModule('Video', 'Uploaded', async () => {
    await chooseFile(page, () => pressButton(page, /^Video file/), VIDEO_PATH);
    await expect(page.getByText('Length: 0:04')).toBeVisible();
  });
  await addModule('Video', 'Linked', async () => {
    await page.getByRole('radio', { name: 'Use a link' }).click();
    await page.getByRole('textbox', { name: 'Video link' }).fill(`${API_URL}${link.url}`);
    await expect(page.getByText('Length: 0:04')).toBeVisible();
  });
  await addModule('Quiz', 'Check', async () => {
    await page.getByRole('textbox', { name: 'Question 1' }).fill('Who may have the code?');
    await page.getByRole('textbox', { name: 'Answer 1' }).fill('Anyone');
    await page.getByRole('textbox', { name: 'Answer 2' }).fill('Licensed agents');
    await page.getByRole('checkbox', { name: 'Mark answer 2 of question 1 as correct' }).click();
  });
  await pressButton(page, 'Publish');
  await pressButton(page, 'Assign');
  await page.getByText('Teams', { exact: true }).click();
  await page.getByRole('checkbox', { name: 'Commercial' }).click();
  await pressButton(page, 'Assign course');
  await pressButton(page, /^Roster/);

  await expect(page.getByRole('button', { name: /^Caleb Redhawk, 0 of 3 modules/ })).toBeVisible();
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export as CSV');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('"Caleb Redhawk"');
});
