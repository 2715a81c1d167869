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

function chooseTomorrow(page: Page) {
  return page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(1).click();
}

function openSpace(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name},`) }).click();
}

test('floor grid', async ({ page }) => {
  await signInAs(page, 'agent', '/bookings');
  await captureScreen(page, 'grid', 'Room A');
  await page.getByRole('radio', { name: 'Floor 2' }).click();
  await captureScreen(page, 'grid-second-floor', 'Photo Studio');
  await page.getByRole('button', { name: /^Office: / }).click();
  await page.getByRole('dialog').getByText('Foothills').click();
  await captureScreen(page, 'grid-other-time-zone', 'Aspen Room');
});

test('floor grid loading', async ({ page }) => {
  await stubLoading(page, 'GET /spaces/schedule');
  await signInAs(page, 'agent', '/bookings');
  await captureScreen(page, 'grid-loading', 'Today');
});

test('floor grid error', async ({ page }) => {
  await stubError(page, 'GET /spaces/schedule');
  await signInAs(page, 'agent', '/bookings');
  await captureScreen(page, 'grid-error', 'Retry');
});

test('timeline', async ({ page }) => {
  await signInAs(page, 'agent', '/bookings');
  await chooseTomorrow(page);
  await openSpace(page, 'Closing Room');
  await captureScreen(page, 'timeline', 'Your booking');
  await page.getByRole('button', { name: 'Back' }).last().click();
  await openSpace(page, 'Room A');
  await page.getByRole('checkbox', { name: '2:00 PM to 2:30 PM' }).click();
  await page.getByRole('checkbox', { name: '2:30 PM to 3:00 PM' }).click();
  await captureScreen(page, 'timeline-selection', 'Room A · 1 h');
  await stubError(page, 'POST /bookings', 409, 'slot_taken');
  await page.getByRole('button', { name: 'Confirm booking' }).click();
  await captureScreen(page, 'timeline-slot-taken', 'Nearest free time');
});

test('timeline today', async ({ page }) => {
  await signInAs(page, 'admin', '/bookings');
  await openSpace(page, 'Boardroom');
  await captureScreen(page, 'timeline-admin-today', /Choose a/);
});

test('my bookings', async ({ page }) => {
  await signInAs(page, 'agent', '/bookings/mine');
  await captureScreen(page, 'my-bookings', 'Closing Room');
  await goOffline(page);
  await captureScreen(page, 'my-bookings-offline', 'Offline');
});

test('my bookings empty', async ({ page }) => {
  await stubEmptyList(page, 'GET /bookings');
  await signInAs(page, 'agent', '/bookings/mine');
  await captureScreen(page, 'my-bookings-empty', 'No bookings');
});

test('spaces', async ({ page }) => {
  await signInAs(page, 'admin', '/admin/spaces');
  await captureScreen(page, 'spaces', 'Boardroom');
  await openSpace(page, 'Room B');
  await captureScreen(page, 'space-edit', 'Position on the floor');
  await page.getByRole('button', { name: 'Archive space' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'space-edit-hours');
  await page.getByRole('button', { name: 'Archive space' }).click();
  await captureScreen(page, 'space-archive', /^This cancels/);
});

test('new space', async ({ page }) => {
  await signInAs(page, 'admin', '/admin/spaces');
  await page.getByRole('button', { name: 'New space' }).click();
  await page.getByRole('button', { name: 'Add space' }).click();
  await captureScreen(page, 'space-new-errors', 'Enter a name.');
});
