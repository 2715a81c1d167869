import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  captureScreen,
  createApiSession,
  expect,
  getAccount,
  goOffline,
  pressButton,
  removeStubs,
  signInAs,
  stubEmptyList,
  stubError,
  stubLoading,
  stubResponse,
  test,
} from '../support';

async function answerQuestions(page: Page, optionIndexes: number[]) {
  for (const [index, optionIndex] of optionIndexes.entries()) {
    await page.getByRole('radio').nth(optionIndex).click();
    await pressButton(page, index < optionIndexes.length - 1 ? 'Next question' : 'Submit answers');
  }
}

test('training tab states', async ({ page }) => {
  await stubLoading(page, 'GET /assignments');
  await stubLoading(page, 'GET /training-summary');
  await signInAs(page, 'agent', '/training');
  await captureScreen(page, 'training-loading', 'Your courses');
  await stubError(page, 'GET /assignments');
  await page.reload();
  await captureScreen(page, 'training-error', 'Retry');
  await stubEmptyList(page, 'GET /assignments');
  await stubResponse(page, 'GET /training-summary', { courseCount: 0 });
  await page.reload();
  await captureScreen(page, 'training-empty', 'No courses assigned');
  await removeStubs(page);
  await page.reload();
  await captureScreen(page, 'training', 'modules done');
  await goOffline(page);
  await captureScreen(page, 'training-offline', 'Offline');
});

test('course and lessons', async ({ page }) => {
  await signInAs(page, 'agent', '/training');
  await pressButton(page, /^Fair housing essentials/);
  await captureScreen(page, 'course', 'Protected classes');
  await pressButton(page, /^Protected classes/);
  await captureScreen(page, 'document', 'Page 1 of 3');
  await pressButton(page, 'Next: Advertising rules');
  await pressButton(page, 'Play');
  await captureScreen(page, 'video', /^\d\d?% watched(?<!^0% watched)$/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /^New agent onboarding/);
  await captureScreen(page, 'course-completed', 'Share certificate');
  await pressButton(page, 'Quiz attempts');
  await captureScreen(page, 'attempts', /correct$/);
});

test('quiz', async ({ page }) => {
  await signInAs(page, getAccount('agent', 1), '/training');
  await pressButton(page, /^Wire fraud prevention/);
  await pressButton(page, /^Wire fraud check/);
  await page.getByRole('radio').nth(1).click();
  await captureScreen(page, 'quiz');
  await answerQuestions(page, [1, 0, 0]);
  await captureScreen(page, 'quiz-failed', 'Not passed');
  await pressButton(page, 'Try again');
  await answerQuestions(page, [1, 2, 0]);
  await captureScreen(page, 'quiz-passed', '3 of 3 correct');
});

test('admin courses', async ({ page }) => {
  await signInAs(page, 'admin', '/admin/courses');
  await captureScreen(page, 'admin-courses', 'Fair housing essentials');
  await pressButton(page, /^Pricing a listing/);
  await pressButton(page, 'Reorder or remove');
  await captureScreen(page, 'admin-course-draft', 'needs at least one question');
  await pressButton(page, 'Back');
  await pressButton(page, /^Wire fraud prevention/);
  await captureScreen(page, 'admin-course', 'Roster');
  await pressButton(page, 'Edit details');
  await captureScreen(page, 'admin-course-form', 'Repeat yearly');
  await pressButton(page, 'Back');
  await pressButton(page, /^Spotting a fake email/);
  await captureScreen(page, 'admin-video-form', 'Length: 0:24');
  await pressButton(page, 'Back');
  await pressButton(page, /^Wire fraud check/);
  await captureScreen(page, 'admin-quiz-form', 'Question 1');
  await pressButton(page, 'Back');
  await pressButton(page, 'Assign');
  await page.getByText('Teams', { exact: true }).click();
  await captureScreen(page, 'admin-assign', 'Residential');
  await pressButton(page, 'Back');
  await pressButton(page, /^Roster/);
  await captureScreen(page, 'admin-roster', 'Caleb Redhawk');
  await page.getByRole('radio', { name: /^Overdue/ }).click();
  await pressButton(page, /^Jordan Ellis/);
  await captureScreen(page, 'admin-roster-actions', 'Withdraw course');
  await pressButton(page, 'Extend due date');
  await expect(page.getByText('New due date')).toBeVisible();
  await captureScreen(page, 'admin-extend');
});

test('admin courses without content', async ({ page }) => {
  await stubEmptyList(page, 'GET /courses');
  await stubEmptyList(page, 'GET /courses/*/assignments');
  await signInAs(page, 'admin', '/admin/courses');
  await captureScreen(page, 'admin-courses-empty', 'No courses yet');
  await page.getByRole('radio', { name: 'Archived' }).click();
  await captureScreen(page, 'admin-archived-empty', 'No archived courses');
  await pressButton(page, 'New course');
  await page.getByRole('textbox', { name: 'Title' }).fill('Lockbox rules');
  await pressButton(page, 'Create course');
  await captureScreen(page, 'admin-course-empty', 'Add module');
  await pressButton(page, /^Roster/);
  await captureScreen(page, 'admin-roster-empty', 'Publish the course');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add module');
  await pressButton(page, /^Quiz,/);
  await pressButton(page, 'Save module');
  await captureScreen(page, 'admin-quiz-invalid', 'Enter the question.');
});

test('missing course, module and attempts', async ({ page }) => {
  const { items } = await (await createApiSession('agent')).get('/assignments');
  await stubEmptyList(page, 'GET /assignments/*/attempts');
  await signInAs(page, 'agent', `/assignments/${items[0].id}/attempts`);
  await captureScreen(page, 'attempts-empty', 'No attempts yet');
  await page.goto(`/assignments/${items[0].id}/modules/${randomUUID()}`);
  await captureScreen(page, 'module-removed', 'This module was removed');
  await page.goto(`/courses/${randomUUID()}`);
  await captureScreen(page, 'course-not-assigned', 'isn’t assigned to you');
});

test('lessons that fail to load', async ({ page }) => {
  await page.route('**/media/*/content*', (route) => route.fulfill({ status: 503 }));
  await stubError(page, 'GET /assignments/*/quizzes/*');
  await signInAs(page, 'agent', '/training');
  await pressButton(page, /^Wire fraud prevention/);
  await pressButton(page, /^Spotting a fake email/);
  await captureScreen(page, 'video-error', 'The video couldn’t play');
  await pressButton(page, 'Next: Wire fraud check');
  await captureScreen(page, 'quiz-error', 'Couldn’t load this');
});

test('quiz with long texts', async ({ page }) => {
  const sentence = 'The seller’s attorney emails new wiring instructions on the eve of closing. ';
  const question = { prompt: sentence.repeat(3), options: [sentence.repeat(3), sentence, 'No'] };
  await stubResponse(page, 'GET /assignments/*/quizzes/*', { revision: 1, questions: [question] });
  await signInAs(page, 'agent', '/training');
  await pressButton(page, /Next: Wire fraud check$/);
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'quiz-long', 'Submit answers');
});
