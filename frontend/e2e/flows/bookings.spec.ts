import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { parseZonedTime, toZonedTime } from '../../src/lib/dates';
import {
  blockApi,
  createApiSession,
  expect,
  getAccount,
  signInAs,
  test,
  waitForCachedText,
} from '../support';

const TIME_ZONE = 'America/Chicago';
// A fixed hour of a later day is bookable whenever the tests run.
const BOOKING_DAY = toZonedTime(Date.now(), TIME_ZONE).add(2, 'day');

/** Each test has its own office, so that it meets no other test's spaces or bookings. */
async function createOffice(roomNames: string[] = []) {
  const admin = await createApiSession('admin');
  const name = `West Annex ${randomUUID().slice(0, 6)}`;
  const office = await admin.post('/offices', { name, timeZone: TIME_ZONE });
  const rooms = await Promise.all(
    roomNames.map((roomName, gridX) =>
      admin.post('/spaces', {
        officeId: office.id,
        name: roomName,
        kind: 'room',
        capacity: 6,
        floor: '1',
        gridX,
        gridY: 0,
        openFrom: '08:00',
        openTo: '18:00',
      }),
    ),
  );
  return { name, rooms };
}

function createBookingBody(spaceId: string) {
  const start = parseZonedTime(`${BOOKING_DAY.format('YYYY-MM-DD')}T16:00`, TIME_ZONE);
  return { spaceId, start: start.toISOString(), end: start.add(1, 'hour').toISOString() };
}

async function chooseOffice(page: Page, officeName: string) {
  await page.getByRole('button', { name: /^Office: / }).click();
  await page.getByRole('dialog').getByText(officeName).click();
}

async function openTimeline(page: Page, officeName: string, roomName: string) {
  await chooseOffice(page, officeName);
  await page.getByRole('radio', { name: BOOKING_DAY.format('dddd, MMMM D'), exact: true }).click();
  await page.getByRole('button', { name: new RegExp(`^${roomName},`) }).click();
}

async function selectSlots(page: Page, firstSlot: string, lastSlot: string) {
  await page.getByRole('checkbox', { name: firstSlot }).click();
  await page.getByRole('checkbox', { name: lastSlot }).click();
}

test('acceptance 2: an agent sees a new space as free today', async ({ page, secondPage }) => {
  const office = await createOffice();
  await signInAs(page, 'admin', '/admin/spaces');
  await chooseOffice(page, office.name);
  await page.getByRole('button', { name: 'New space' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Room A');
  await page.getByRole('textbox', { name: 'Capacity' }).fill('6');
  await page.getByRole('button', { name: 'Add space' }).click();
  await expect(page.getByText('6 seats · Every day, 8 AM – 6 PM')).toBeVisible();

  await signInAs(secondPage, 'agent', '/bookings');
  await chooseOffice(secondPage, office.name);

  await expect(secondPage.getByRole('radio', { checked: true })).toContainText('Today');
  await expect(secondPage.getByRole('button', { name: /^Room A, 6 seats, Free,/ })).toBeVisible();
});

test('acceptance 3: an overlapping booking gets "Slot just taken"', async ({
  page,
  secondPage,
}) => {
  const office = await createOffice(['Room A', 'Room B']);
  await signInAs(page, 'agent', '/bookings');
  await openTimeline(page, office.name, 'Room A');
  await selectSlots(page, '10:00 AM to 10:30 AM', '10:30 AM to 11:00 AM');
  await signInAs(secondPage, getAccount('agent', 1), '/bookings');
  await openTimeline(secondPage, office.name, 'Room A');
  await selectSlots(secondPage, '10:30 AM to 11:00 AM', '11:00 AM to 11:30 AM');

  await page.getByRole('button', { name: 'Confirm booking' }).click();
  await expect(page.getByRole('button', { name: /^Room A, 6 seats, Partly busy/ })).toBeVisible();
  await secondPage.getByRole('button', { name: 'Confirm booking' }).click();

  const sheet = secondPage.getByRole('dialog', { name: 'Slot just taken' });
  await expect(sheet.getByText('11:00 AM – 12:00 PM')).toBeVisible();
  await sheet.getByRole('button', { name: /^Room B/ }).click();
  await secondPage.getByRole('button', { name: 'Confirm booking' }).click();
  await expect(secondPage.getByText(/^Room B booked: .*10:30 – 11:30 AM/)).toBeVisible();
});

test('a booking is added to the calendar and then cancelled', async ({ page }) => {
  const { rooms } = await createOffice(['Willow Room']);
  const agent = await createApiSession('agent');
  await agent.post('/bookings', createBookingBody(rooms[0].id));
  await signInAs(page, 'agent', '/bookings/mine');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Add to calendar: Willow Room/ }).click();
  expect((await download).suggestedFilename()).toBe('booking.ics');
  await page.getByRole('button', { name: /^Cancel: Willow Room/ }).click();
  await page.getByRole('button', { name: 'Cancel booking' }).click();

  await expect(page.getByText('Booking cancelled')).toBeVisible();
  await expect(page.getByText('Willow Room')).toBeHidden();
});

test('My bookings is readable after an offline start', async ({ page }) => {
  const { rooms } = await createOffice(['Maple Room']);
  const staff = await createApiSession('staff');
  await staff.post('/bookings', createBookingBody(rooms[0].id));
  await signInAs(page, 'staff', '/bookings');
  await waitForCachedText(page, 'Maple Room');

  await blockApi(page);
  await page.goto('/bookings/mine');

  await expect(page.getByRole('button', { name: /^Cancel: Maple Room/ })).toBeDisabled();
});

test('archiving shows the affected booking, then cancels it', async ({ page }) => {
  const { rooms } = await createOffice(['Cedar Room']);
  const agent = await createApiSession('agent');
  await agent.post('/bookings', createBookingBody(rooms[0].id));
  await signInAs(page, 'admin', `/admin/spaces/${rooms[0].id}`);

  await page.getByRole('button', { name: 'Archive space' }).click();
  await expect(page.getByRole('dialog').getByText(agent.profile.name)).toBeVisible();
  await page.getByRole('button', { name: 'Archive and cancel 1 booking' }).click();

  await expect(page.getByText('Cedar Room archived')).toBeVisible();
  expect((await agent.get('/notifications')).items).toContainEqual(
    expect.objectContaining({ title: 'Your Cedar Room booking was cancelled' }),
  );
});

test('the date picker selects a distant day and scrolls to it', async ({ page }) => {
  const day = BOOKING_DAY.add(45, 'day');
  await signInAs(page, 'agent', '/bookings');

  await page.getByRole('button', { name: 'Go to a date' }).click();
  await page.getByLabel('Day picker').fill(day.format('YYYY-MM-DD'));
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(
    page.getByRole('radio', { name: day.format('dddd, MMMM D'), checked: true }),
  ).toBeInViewport();
});
