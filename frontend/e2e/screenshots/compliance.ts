import type { Page } from '@playwright/test';

import { captureScreen, signInAs, stubEmptyList, stubError, stubResponse, test } from '../support';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

test('today', async ({ page }) => {
  await signInAs(page, 'agent');
  await captureScreen(page, 'today-card', /to confirm/);
  await pressButton(page, /^Today:/);
  await captureScreen(page, 'today', 'Read and confirm');
  await signInAs(page, 'staff', '/today');
  await captureScreen(page, 'today-staff', 'Waiting for your answer');
  await stubResponse(page, 'GET /today', { items: [], missingLicenseKinds: [] });
  await signInAs(page, 'agent', '/today');
  await captureScreen(page, 'today-empty', 'all caught up');
});

test('licenses', async ({ page }) => {
  await signInAs(page, 'agent', '/licenses');
  await captureScreen(page, 'licenses', 'E&O insurance');
  await pressButton(page, /^TX real estate license/);
  await captureScreen(page, 'license', 'Expiry date');
  await pressButton(page, 'Edit or renew');
  await captureScreen(page, 'license-edit', 'verify it again');
  await page.goto('/licenses/new');
  await pressButton(page, 'Save');
  await captureScreen(page, 'license-errors', 'Choose the state.');
  await page.goto('/licenses/new?kind=insurance');
  await captureScreen(page, 'insurance-form', 'Policy number');
  await signInAs(page, 'staff', '/licenses');
  await captureScreen(page, 'licenses-empty', 'No licenses yet');
});

test('record', async ({ page }) => {
  await signInAs(page, 'agent', '/records/me');
  await captureScreen(page, 'record', 'Courses');
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 5000);
  await captureScreen(page, 'record-end', 'Confirmations');
  await pressButton(page, 'Export record');
  await captureScreen(page, 'record-export', 'For a spreadsheet');
});

test('rosters', async ({ page }) => {
  await signInAs(page, 'staff');
  await captureScreen(page, 'must-read-author', 'Who read it');
  await page.goto('/compliance');
  await captureScreen(page, 'license-roster', 'Aaliyah Brooks');
  await page.getByRole('radio', { name: /^Missing/ }).click();
  await captureScreen(page, 'license-roster-missing', 'No license');
  await pressButton(page, /^Hannah Feldman/);
  await captureScreen(page, 'record-of-agent', 'Not recorded');
  await pressButton(page, /^TX real estate license/);
  await captureScreen(page, 'license-to-verify', 'Mark as verified');
  await page.goto('/compliance');
  await page.getByText('Must-reads').click();
  await captureScreen(page, 'must-reads', 'outstanding');
  await pressButton(page, /^The new buyer agreement/);
  await captureScreen(page, 'must-read-report', 'Jordan Ellis');
  await page.getByRole('radio', { name: /^Confirmed/ }).click();
  await captureScreen(page, 'must-read-confirmed', /revision 1$/);
  await stubEmptyList(page, 'GET /must-reads');
  await page.goto('/compliance');
  await page.getByText('Must-reads').click();
  await captureScreen(page, 'must-reads-empty', 'No must-reads yet');
});

test('audit log', async ({ page }) => {
  await signInAs(page, 'admin', '/admin/audit');
  await captureScreen(page, 'audit-log', 'Role changed');
  await page.getByRole('checkbox', { name: 'Any date' }).click();
  await captureScreen(page, 'audit-log-dates', 'Until');
  await stubEmptyList(page, 'GET /audit-events');
  await page.reload();
  await captureScreen(page, 'audit-log-empty', 'No changes yet');
  await stubError(page, 'GET /audit-events');
  await page.reload();
  await captureScreen(page, 'audit-log-error', 'Retry');
});
