import type { Page } from '@playwright/test';

import {
  captureScreen,
  goOffline,
  signInAs,
  stubEmptyList,
  stubError,
  stubLoading,
  test,
} from '../support';
import { askAssistant } from '../support/assistant';

async function openLatestChat(page: Page) {
  await page.getByRole('button', { name: 'History' }).click();
  await page.getByRole('button', { name: /^Write an upbeat/ }).click();
}

test.beforeEach(async ({ page }) => {
  await signInAs(page, 'agent', '/assistant');
});

test('answer and booking', async ({ page }) => {
  await captureScreen(page, 'empty', 'Ask me anything about policy');
  await askAssistant(page, 'What’s my split on a company lead?');
  await captureScreen(page, 'answer', 'Commission splits');
  await askAssistant(page, 'Book Room A tomorrow 2–3pm');
  await captureScreen(page, 'booking-card', 'Confirm');
  await page.getByRole('button', { name: 'Change' }).click();
  await captureScreen(page, 'booking-choices', /What would you like to change/);
  await goOffline(page);
  await captureScreen(page, 'offline', 'Offline');
});

test('guide and escalation', async ({ page }) => {
  await askAssistant(page, 'How do I request a CDA?');
  await page.getByRole('button', { name: 'Next' }).click();
  await captureScreen(page, 'guide', 'Step 2 of 4');
  await askAssistant(page, 'What is the fine for a fair housing violation?');
  await captureScreen(page, 'escalated', /Sent to the/);
  await askAssistant(page, 'How do I send a message?');
  await captureScreen(page, 'app-guide', 'Start a conversation');
});

test('copy', async ({ page }) => {
  await askAssistant(
    page,
    'Write listing copy for 412 Maple St, 3 bed 2 bath bungalow, renovated kitchen, fenced yard perfect for kids',
  );
  await captureScreen(page, 'copy', 'AI draft – review before use');
  await askAssistant(
    page,
    'Write an email for 9 Elm Court, 4 bed 3 bath, pool, home office, solar panels, near the lake, no kids, $725k',
  );
  await captureScreen(page, 'copy-long', /Subject:/);
  await page.goto('/assistant/listing');
  await captureScreen(page, 'copy-form', 'Write draft');
});

test('limits', async ({ page }) => {
  await askAssistant(page, 'Send the wire instructions to my buyer');
  await captureScreen(page, 'declined', /I can’t do that/);
  await askAssistant(page, 'Book Room A tomorrow 2–3pm for 9 people');
  await captureScreen(page, 'booking-warning', /you mentioned 9/);
  await askAssistant(page, 'Write a post for 7 Hill Rd, 3 bed, gate is 4471, they’d take 380k');
  await captureScreen(page, 'copy-omitted', 'Not used');
  await askAssistant(page, 'Write listing copy for 3 Mill Ln, 2 bed, pool, lotus pond, pet spa');
  await captureScreen(page, 'copy-additions', 'Add “lotus pond”');
});

test('waiting', async ({ page }) => {
  await stubLoading(page, 'POST /assistant/sessions/*/turns');
  await page.getByRole('button', { name: 'Book a room' }).click();
  await captureScreen(page, 'thinking', 'Thinking…');
});

test('failure', async ({ page }) => {
  await stubError(page, 'POST /assistant/sessions/*/turns');
  await askAssistant(page, 'When does my cap reset?');
  await captureScreen(page, 'failed', 'Retry');
});

test('history', async ({ page }) => {
  await page.getByRole('button', { name: 'History' }).click();
  await captureScreen(page, 'history', 'Earlier');
});

test('chat loading', async ({ page }) => {
  await stubLoading(page, 'GET /assistant/sessions/*/turns');
  await openLatestChat(page);
  await captureScreen(page, 'loading', 'Always on');
});

test('chat failed', async ({ page }) => {
  await stubError(page, 'GET /assistant/sessions/*/turns');
  await openLatestChat(page);
  await captureScreen(page, 'error', 'Retry');
});

test('history empty', async ({ page }) => {
  await stubEmptyList(page, 'GET /assistant/sessions');
  await page.getByRole('button', { name: 'History' }).click();
  await captureScreen(page, 'history-empty', 'No chats yet');
});
