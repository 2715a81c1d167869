import type { Page } from '@playwright/test';

import { captureScreen, signInAs, stubEmptyList, test } from '../support';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

async function tryQuestion(page: Page, question: string) {
  await page.getByRole('textbox', { name: 'Type a question' }).fill(question);
  await pressButton(page, 'Send');
}

test('inbox and an open question', async ({ page }) => {
  await signInAs(page, 'staff', '/escalations');
  await captureScreen(page, 'inbox', /subpoena/);
  await chooseOption(page, 'My team');
  await captureScreen(page, 'inbox-team', 'Assigned to Helen Cho');
  await pressButton(page, /subpoena/);
  await captureScreen(page, 'escalation-open', 'Conversation with the assistant');
  await pressButton(page, 'Reassign');
  await captureScreen(page, 'reassign-person', 'Camille Rousseau');
  await chooseOption(page, 'A team');
  await captureScreen(page, 'reassign-team', 'Accounting');
});

test('an answered question', async ({ page }) => {
  await signInAs(page, 'staff', '/escalations');
  await chooseOption(page, 'Answered');
  await pressButton(page, /text messages/);
  await captureScreen(page, 'escalation-answered', /Replied/);
  await pressButton(page, /Draft an article/);
  await captureScreen(page, 'draft-article', 'Article text');
  await pressButton(page, 'Back');
  await pressButton(page, /Attach to an article/);
  await captureScreen(page, 'attach-question', 'Choose an article');
  await page.getByRole('button', { name: 'Article', exact: true }).click();
  await captureScreen(page, 'attach-question-picker', 'Annual commission cap');
});

test('inbox empty', async ({ page }) => {
  await stubEmptyList(page, 'GET /escalations');
  await signInAs(page, 'staff', '/escalations');
  await captureScreen(page, 'inbox-empty', 'No one is waiting');
});

test('my questions', async ({ page }) => {
  await signInAs(page, 'agent', '/questions');
  await captureScreen(page, 'my-questions', /subpoena/);
  await pressButton(page, /subpoena/);
  await captureScreen(page, 'my-question-open', /will reach you/);
});

test('my questions empty', async ({ page }) => {
  await stubEmptyList(page, 'GET /me/escalations');
  await signInAs(page, 'agent', '/questions');
  await captureScreen(page, 'my-questions-empty', 'No questions yet');
});

test('workflows', async ({ page }) => {
  await signInAs(page, 'admin', '/admin/workflows');
  await captureScreen(page, 'workflows-routes', /Accounting team/);
  await chooseOption(page, 'Availability');
  await captureScreen(page, 'workflows-availability', 'Camille Rousseau');
  await chooseOption(page, 'Try a question');
  await captureScreen(page, 'workflows-trial', 'Ask as an agent would');
  await tryQuestion(page, 'What is the split on a lease?');
  await captureScreen(page, 'workflows-trial-answered', 'Answered directly');
  await tryQuestion(page, 'Is there a harassment hotline?');
  await captureScreen(page, 'workflows-trial-escalated', 'Would be escalated');
  await chooseOption(page, 'Routes');
  await pressButton(page, /^Compliance, /);
  await captureScreen(page, 'route', 'Who answers');
});

test('workflows empty', async ({ page }) => {
  await stubEmptyList(page, 'GET /escalation-routes');
  await signInAs(page, 'admin', '/admin/workflows');
  await captureScreen(page, 'workflows-routes-empty', 'No routes yet');
  await pressButton(page, 'New route');
  await pressButton(page, 'Save route');
  await captureScreen(page, 'route-errors', 'Enter a topic.');
});
