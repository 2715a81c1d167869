import type { Schemas } from '@/api/types';

import { expect, getAccount, signInAs, test } from '../support';
import { askAssistant } from '../support/assistant';

test('an agent signs in, reads the feed, asks about splits and opens the article', async ({
  page,
}) => {
  const { email, password } = getAccount('agent');
  await page.goto('/');
  await page.getByLabel('Work email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  const pinnedBadge = page.getByText('Pinned', { exact: true }).first();
  await pinnedBadge.hover();
  await page.mouse.wheel(0, 3000);
  await expect(pinnedBadge).not.toBeInViewport();

  await page.getByRole('tab', { name: 'Assistant' }).click();
  await askAssistant(page, 'how do splits work?');
  await page.getByRole('link', { name: 'Source: Commission splits' }).click();

  await expect(page).toHaveURL(/\/articles\/.+start=\d+/);
  await expect(page.getByRole('heading', { name: 'Commission splits' })).toBeVisible();
});

test('acceptance 4: a question about splits is cited and not escalated', async ({ page }) => {
  const agent = await signInAs(page, 'agent', '/assistant');

  await askAssistant(page, 'tell me about splits');

  await expect(page.getByRole('link', { name: 'Source: Commission splits' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Escalate' })).toBeVisible();
  const sessions: Schemas['AssistantSessionPage'] = await agent.get('/assistant/sessions');
  expect(sessions.items.find(({ title }) => title === 'tell me about splits')?.isEscalated).toBe(
    false,
  );
});

test('acceptance 7: a confirmed request appears in My bookings', async ({ page }) => {
  const agent = await signInAs(page, 'agent', '/assistant');

  await askAssistant(page, 'book Room A tomorrow 2–3pm');
  const confirmation = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/booking'),
  );
  await page.getByRole('button', { name: 'Confirm' }).click();
  const { booking }: Schemas['AssistantTurn'] = await (await confirmation).json();
  await page.getByRole('link', { name: 'Booked · see My bookings' }).click();

  await expect(page).toHaveURL(/\/bookings\/mine/);
  await expect(
    page
      .getByText(/2:00 – 3:00 PM/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  const bookings: Schemas['BookingPage'] = await agent.get('/bookings');
  expect(bookings.items.find(({ id }) => id === booking?.id)).toMatchObject({
    createdVia: 'assistant',
    space: { name: 'Room A' },
  });
  await agent.post(`/bookings/${booking?.id}/cancel`);
});

test('copy from the form is saved, edited and checked for wording', async ({ page }) => {
  await signInAs(page, 'agent', '/assistant');
  await page.getByRole('button', { name: 'Write listing copy' }).click();
  await page.getByRole('button', { name: 'Use the short form' }).click();
  await page.getByLabel('Address').fill('77 Juniper Way');
  await page.getByLabel('What stands out').fill('Screened porch, no children');
  await page.getByRole('button', { name: 'Write draft' }).click();

  await expect(page.getByText(/Welcome to 77 Juniper Way.*a screened porch/)).toBeVisible();
  await expect(page.getByText('Left out “no children”')).toBeVisible();
  await page.getByRole('button', { name: 'Save to My drafts' }).click();
  await page.getByRole('button', { name: 'Edit saved draft' }).click();
  await page.getByLabel('Your copy').fill('A porch that is perfect for singles.');

  await expect(page.getByText('Reconsider “perfect for singles”')).toBeVisible();
});

test('a chat from the history continues', async ({ page }) => {
  await signInAs(page, getAccount('agent', 1), '/assistant');
  await askAssistant(page, 'what is the split for new agents?');
  await page.getByRole('button', { name: 'New chat' }).click();

  await page.getByRole('button', { name: 'History' }).click();
  await page.getByText('what is the split for new agents?').click();
  await askAssistant(page, 'and for leases?');

  await expect(page.getByText(/leases are split 90\/10/)).toBeVisible();
});
