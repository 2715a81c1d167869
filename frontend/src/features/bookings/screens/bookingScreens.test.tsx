import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { goOffline, renderScreen } from '@/testing/renderScreen';
import { createPage, getRequests, neverReply, replyWithError, stubApi } from '@/testing/stubApi';

import { BookingsScreen } from './BookingsScreen';
import { EditSpaceScreen } from './EditSpaceScreen';
import { MyBookingsScreen } from './MyBookingsScreen';
import { NewSpaceScreen } from './NewSpaceScreen';
import { TimelineScreen } from './TimelineScreen';
import {
  createBooking,
  createDaySchedule,
  createRange,
  createScheduledBooking,
  createSpace,
  DAY,
  OFFICE,
} from '../testing/fixtures';

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('BookingsScreen', () => {
  test("a tile opens its space's timeline for the day on display", async () => {
    stubApi({ 'GET /spaces/schedule': createDaySchedule() });
    const { getPath } = renderScreen(<BookingsScreen />);

    await pressButton(/^Room A, 6 seats, Free/);

    expect(getPath()).toBe(`/bookings/spaces/space-1?officeId=${OFFICE.id}&day=${DAY}`);
  });

  test('an agent is not offered to add a space to an empty office', async () => {
    stubApi({ 'GET /spaces/schedule': { ...createDaySchedule(), spaces: [] } });
    renderScreen(<BookingsScreen />);

    expect(await screen.findByText('Nothing to book yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a space' })).toBeNull();
  });
});

describe('TimelineScreen', () => {
  function renderTimeline() {
    const schedule = createDaySchedule([createScheduledBooking('15:00', '15:30')]);
    stubApi({ 'GET /spaces/schedule': schedule });
    renderScreen(<TimelineScreen />, { params: { id: 'space-1', officeId: OFFICE.id, day: DAY } });
  }

  async function pressSlot(name: string) {
    fireEvent.press(await screen.findByRole('checkbox', { name }));
  }

  test('a taken slot cannot be chosen', async () => {
    renderTimeline();

    expect(await screen.findByLabelText('3:00 PM to 3:30 PM, Booked')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: '3:00 PM to 3:30 PM' })).toBeNull();
  });

  test('a closed day offers the next open one', async () => {
    const closedSpace = { space: createSpace({ openWeekdays: [5] }), openRanges: [], bookings: [] };
    stubApi({ 'GET /spaces/schedule': { ...createDaySchedule(), spaces: [closedSpace] } });
    renderScreen(<TimelineScreen />, { params: { id: 'space-1', officeId: OFFICE.id, day: DAY } });

    await pressButton('See Fri, Jan 16');

    await waitFor(() => expect(getRequests('GET /spaces/schedule')).toHaveLength(2));
    expect(getRequests('GET /spaces/schedule')[1].query.day).toBe('2099-01-16');
  });

  test('explains the limit when the selection reaches it', async () => {
    renderTimeline();

    await pressSlot('8:00 AM to 8:30 AM');
    await pressSlot('1:00 PM to 1:30 PM');

    expect(screen.getByText('A booking can last up to 4 hours.')).toBeOnTheScreen();
  });

  test('confirming again after a failure repeats the request', async () => {
    stubApi({ 'POST /bookings': replyWithError(503, 'service_unavailable') });
    renderTimeline();
    await pressSlot('10:00 AM to 10:30 AM');
    await pressButton('Confirm booking');
    await screen.findByText(/briefly unavailable/);

    await pressButton('Confirm booking');

    await waitFor(() => expect(getRequests('POST /bookings')).toHaveLength(2));
    const [first, second] = getRequests('POST /bookings');
    expect(second?.body).toEqual(first?.body);
  });

  test('stays open until the server has answered', async () => {
    stubApi({ 'POST /bookings': neverReply });
    renderTimeline();
    await pressSlot('10:00 AM to 10:30 AM');
    await pressButton('Confirm booking');
    await screen.findByLabelText('Loading');

    await pressButton('Back');

    expect(await screen.findByText('Still saving. One moment.')).toBeOnTheScreen();
  });

  test('a conflict offers the nearest free time and selects it', async () => {
    stubApi({
      'POST /bookings': replyWithError(409, 'slot_taken'),
      'GET /spaces/space-1/alternatives': {
        nearestRange: createRange('11:00', '11:30'),
        otherSpaces: [],
      },
    });
    renderTimeline();
    await pressSlot('10:00 AM to 10:30 AM');
    await pressButton('Confirm booking');

    await pressButton(/11:00 – 11:30 AM/);

    expect(await screen.findByRole('checkbox', { name: '11:00 AM to 11:30 AM' })).toBeChecked();
  });
});

describe('MyBookingsScreen', () => {
  test('says "No bookings" when there are none', async () => {
    stubApi({ 'GET /bookings': createPage([]) });
    renderScreen(<MyBookingsScreen />);

    expect(await screen.findByText('No bookings')).toBeOnTheScreen();
  });

  test('keeps the list and disables Cancel offline', async () => {
    stubApi({ 'GET /bookings': createPage([createBooking()]) });
    renderScreen(<MyBookingsScreen />);
    await screen.findByText('Room A');

    goOffline();

    expect(screen.getByRole('button', { name: /^Cancel: Room A/ })).toBeDisabled();
  });

  test('opens the calendar editor offline', async () => {
    stubApi({ 'GET /bookings': createPage([createBooking()]) });
    const { services } = renderScreen(<MyBookingsScreen />);
    await screen.findByText('Room A');
    goOffline();

    await pressButton(/^Add to calendar/);

    await waitFor(() => expect(services.calendar.addEvent).toHaveBeenCalledTimes(1));
  });
});

describe('NewSpaceScreen', () => {
  async function renderNamedSpace() {
    stubApi({ 'GET /spaces': createPage([createSpace()]), 'POST /spaces': createSpace() });
    renderScreen(<NewSpaceScreen />, {
      profile: { role: 'admin' },
      params: { officeId: OFFICE.id },
    });
    await screen.findByText('Position on the floor');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Room B');
  }

  async function submitSpace() {
    await pressButton('Add space');
    await screen.findByText('Room A added');
    return getRequests('POST /spaces')[0].body;
  }

  test('saves the first free cell if none was tapped', async () => {
    await renderNamedSpace();

    expect(await submitSpace()).toMatchObject({ gridX: 1, gridY: 0 });
  });

  test('saves the tapped cell', async () => {
    await renderNamedSpace();

    fireEvent.press(screen.getByRole('radio', { name: 'Row 3, column 4' }));

    expect(await submitSpace()).toMatchObject({ gridX: 3, gridY: 2 });
  });
});

describe('EditSpaceScreen', () => {
  test('shows the affected bookings before it saves shorter hours', async () => {
    const booking = {
      id: 'booking-1',
      ownerName: 'Sofia Navarro',
      ...createRange('10:00', '11:00'),
    };
    stubApi({
      'GET /spaces': createPage([createSpace()]),
      'GET /spaces/space-1': { ...createSpace(), office: OFFICE },
      'POST /spaces/space-1/affected-bookings': { items: [booking], totalCount: 1 },
    });
    renderScreen(<EditSpaceScreen />, { profile: { role: 'admin' }, params: { id: 'space-1' } });
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Tue' }));

    await pressButton('Save');

    expect(await screen.findByText('Sofia Navarro')).toBeOnTheScreen();
    expect(getRequests('PATCH /spaces/space-1')).toHaveLength(0);
  });
});
