import type { Page } from '@playwright/test';

import { getDateKey, parseZonedTime } from '../../src/lib/dates';
import {
  captureScreen,
  createApiSession,
  expect,
  goOffline,
  pressButton,
  signInAs,
  stubEmptyList,
  stubError,
  stubLoading,
  stubResponse,
  test,
} from '../support';

const TIME_ZONE = 'America/Chicago';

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

test('floor grid empty', async ({ page }) => {
  const office = { id: 'office-1', name: 'Downtown', timeZone: TIME_ZONE };
  const day = getDateKey(Date.now(), TIME_ZONE);
  await stubResponse(page, 'GET /spaces/schedule', { office, day, spaces: [] });
  await signInAs(page, 'admin', '/bookings');
  await captureScreen(page, 'grid-empty', 'Nothing to book yet');
});

test('floor grid offline', async ({ page }) => {
  await signInAs(page, 'agent', '/bookings');
  await chooseTomorrow(page);
  await expect(page.getByText('Room A')).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'grid-offline', 'Offline');
  await openSpace(page, 'Room A');
  await captureScreen(page, 'timeline-offline', 'Reconnect to do this.');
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

  // A colleague books the same range while this request is held.
  const colleague = await createApiSession('staff');
  let competingBookingId = '';
  await page.route(
    '**/bookings',
    async (route) => {
      const { spaceId, start, end } = route.request().postDataJSON();
      competingBookingId = (await colleague.post('/bookings', { spaceId, start, end })).id;
      await route.continue();
    },
    { times: 1 },
  );
  await page.getByRole('button', { name: 'Confirm booking' }).click();
  await captureScreen(page, 'timeline-slot-taken', 'Nearest free time');
  await colleague.post(`/bookings/${competingBookingId}/cancel`);
});

function setClockTime(page: Page, clockTime: string) {
  const today = getDateKey(Date.now(), TIME_ZONE);
  return page.clock.setSystemTime(parseZonedTime(`${today}T${clockTime}`, TIME_ZONE).toDate());
}

test('timeline at midday', async ({ page }) => {
  await setClockTime(page, '12:40');
  await signInAs(page, 'agent', '/bookings');
  await openSpace(page, 'Room A');
  await expect(page.getByText('Now', { exact: true })).toBeInViewport();
  await captureScreen(page, 'timeline-now');
  await page.getByRole('checkbox', { name: '1:00 PM to 1:30 PM' }).click();
  await page.getByRole('checkbox', { name: '5:30 PM to 6:00 PM' }).click();
  await captureScreen(page, 'timeline-limit', /up to 4 hours/);
});

test('after closing time', async ({ page }) => {
  await setClockTime(page, '19:10');
  await signInAs(page, 'agent', '/bookings');
  await captureScreen(page, 'grid-evening', 'Room A');
  await openSpace(page, 'Room A');
  await captureScreen(page, 'timeline-closed', 'Closed for the day');
});

test('timeline for an admin', async ({ page }) => {
  await signInAs(page, 'admin', '/bookings');
  await chooseTomorrow(page);
  await openSpace(page, 'Closing Room');
  await captureScreen(page, 'timeline-admin', /^Booked by/);
});

test('my bookings', async ({ page }) => {
  await signInAs(page, 'agent', '/bookings/mine');
  await captureScreen(page, 'my-bookings', 'Closing Room');
  await pressButton(page, /^Cancel: Closing Room/);
  await captureScreen(page, 'my-bookings-cancel', 'Cancel this booking?');
  await pressButton(page, 'Keep it');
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

test('spaces empty', async ({ page }) => {
  await stubEmptyList(page, 'GET /spaces');
  await signInAs(page, 'admin', '/admin/spaces');
  await captureScreen(page, 'spaces-empty', 'No spaces yet');
  await page.getByRole('radio', { name: 'Archived' }).click();
  await captureScreen(page, 'spaces-archived-empty', 'No archived spaces');
});

test('new space', async ({ page }) => {
  await signInAs(page, 'admin', '/admin/spaces');
  await page.getByRole('button', { name: 'New space' }).click();
  await page.getByRole('button', { name: 'Add space' }).click();
  await captureScreen(page, 'space-new-errors', 'Enter a name.');
});
