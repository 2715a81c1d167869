import type { Page } from '@playwright/test';

import {
  createApiSession,
  expect,
  getRecordedPushes,
  signInAs,
  test,
  type ApiSession,
} from '../support';

/** Routes `keyword`, which no article mentions, to `staff` alone. */
async function createRoute(keyword: string, staff: ApiSession) {
  const admin = await createApiSession('admin');
  await admin.post('/escalation-routes', {
    topic: `${keyword} requests`,
    teamName: 'Compliance',
    keywords: [keyword],
    assigneeIds: [staff.profile.id],
  });
}

async function askAssistant(agent: ApiSession, text: string) {
  const session = await agent.post('/assistant/sessions');
  return agent.post(`/assistant/sessions/${session.id}/turns`, { text });
}

async function sendText(page: Page, text: string) {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('acceptance 5: an unanswered question reaches the routed staff member', async ({
  page,
  secondPage,
}) => {
  const question = 'Can I land a zeppelin on the roof?';
  const staff = await signInAs(secondPage, 'staff', '/escalations');
  await createRoute('zeppelin', staff);
  await signInAs(page, 'agent', '/assistant');

  await sendText(page, question);

  await expect(page.getByText('I couldn’t find an answer')).toBeVisible();
  await expect(page.getByText("Sent to the Compliance team; you'll be notified")).toBeVisible();
  await expect(secondPage.getByRole('button', { name: question })).toContainText('Open');
  await expect
    .poll(getRecordedPushes)
    .toContainEqual(expect.objectContaining({ userIds: [staff.profile.id], body: question }));
});

test('acceptance 6: a reply arrives as a direct message and sets answered', async ({
  page,
  secondPage,
}) => {
  const question = 'Are falcons allowed in the lobby?';
  const reply = 'Only with a handler present.';
  const staff = await createApiSession('staff');
  await createRoute('falcon', staff);
  const agent = await signInAs(secondPage, 'agent', '/questions');
  const { escalation } = await askAssistant(agent, question);
  await signInAs(page, 'staff', `/escalations/${escalation.id}`);

  await sendText(page, reply);

  await expect(page.getByText('Answered', { exact: true })).toBeVisible();
  await secondPage.getByRole('button', { name: `Answered: ${question}` }).click();
  await secondPage.getByRole('button', { name: `Message ${staff.profile.name}` }).click();
  await expect(secondPage.getByRole('group', { name: reply })).toBeVisible();
});

test('a question attached to an article is then answered directly', async ({ page }) => {
  const question = 'May a mariachi band play in the atrium?';
  const agent = await createApiSession('agent');
  await createRoute('mariachi', await createApiSession('staff'));
  const { escalation } = await askAssistant(agent, question);
  await signInAs(page, 'staff', `/escalations/${escalation.id}`);

  await page.getByRole('button', { name: 'Attach to an article' }).click();
  await page.getByRole('button', { name: 'Article', exact: true }).click();
  await page.getByPlaceholder('Search articles').fill('meeting room');
  await page.getByRole('button', { name: 'Meeting room policy' }).click();
  await page.getByRole('button', { name: 'Attach question' }).click();

  await expect(page.getByText('The assistant now answers from this article')).toBeVisible();
  expect(await askAssistant(agent, question)).toMatchObject({
    citations: [{ title: 'Meeting room policy' }],
    escalation: null,
  });
});

test('a new route shows in a tried question', async ({ page }) => {
  await signInAs(page, 'admin', '/admin/workflows');

  await page.getByRole('button', { name: 'New route' }).click();
  await page.getByLabel('Topic').fill('Boats');
  await page.getByLabel('Team name').fill('Harbor');
  await page.getByLabel('Keywords').fill('catamaran, marina');
  await page.getByRole('button', { name: 'Who answers' }).click();
  await page.getByRole('checkbox', { name: 'Camille Rousseau' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save route' }).click();
  await page.getByRole('radio', { name: 'Try a question' }).click();
  await sendText(page, 'Where do I moor a catamaran?');

  await expect(page.getByRole('button', { name: 'Harbor team, Route: Boats' })).toBeVisible();
});
