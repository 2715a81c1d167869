import { arrangeInRows, findFreePlacement, listColumnIndexes, listFloors } from './floorPlan';
import { formatForeignTimeZone, formatOpeningHours } from './labels';
import { describeAvailability, getOccupancyLevel } from './occupancy';
import type { ScheduledBooking, SlotRange } from './queries';
import { buildSlots, getNextOpenDay, selectSlot } from './slots';
import {
  createRange,
  createScheduledBooking,
  createSpace,
  createSpaceSchedule,
  getInstant,
  OFFICE,
} from './testing/fixtures';

function createSlots(clockTime: string, bookings: ScheduledBooking[] = []) {
  return buildSlots(createSpaceSchedule(bookings), Date.parse(getInstant(clockTime)));
}

describe('buildSlots', () => {
  test('keeps the running slot bookable', () => {
    const firstOpenSlot = createSlots('09:29').find((slot) => !slot.isPast);

    expect(firstOpenSlot?.start).toBe(getInstant('09:00'));
  });

  test('marks only the slots inside a booking', () => {
    const slots = createSlots('07:00', [createScheduledBooking('10:00', '11:00')]);

    expect(slots.filter((slot) => slot.booking).map((slot) => slot.start)).toEqual(
      ['10:00', '10:30'].map(getInstant),
    );
  });
});

describe('selectSlot', () => {
  function tapSlots(clockTimes: string[]) {
    const slots = createSlots('07:00', [createScheduledBooking('15:00', '16:00')]);
    return clockTimes
      .flatMap((clockTime) => slots.filter((slot) => slot.start === getInstant(clockTime)))
      .reduce<SlotRange | undefined>((range, slot) => selectSlot(slots, range, slot), undefined);
  }

  test.each([
    ['one tap selects one slot', ['10:00'], createRange('10:00', '10:30')],
    ['a later slot becomes the end', ['10:00', '11:00'], createRange('10:00', '11:30')],
    [
      'a selected slot shortens the range',
      ['10:00', '12:00', '10:30'],
      createRange('10:00', '11:00'),
    ],
    ['an earlier slot becomes the start', ['10:00', '09:00'], createRange('09:00', '09:30')],
    ['a range never covers a booking', ['14:00', '16:00'], createRange('16:00', '16:30')],
    ['a range stops at four hours', ['08:00', '13:00'], createRange('08:00', '12:00')],
    ['a second tap clears the only slot', ['10:00', '10:00'], undefined],
  ])('%s', (_name, clockTimes, expected) => {
    expect(tapSlots(clockTimes)).toEqual(expected);
  });
});

test.each([
  ['2027-01-12', [1, 2, 3, 4, 5], '2027-01-13'],
  ['2027-01-15', [1, 2, 3, 4, 5], '2027-01-18'],
  ['2027-01-16', [7], '2027-01-17'],
  ['2027-01-17', [7], '2027-01-24'],
])('after %s, a space with the weekdays %j opens on %s', (day, openWeekdays, expectedDay) => {
  expect(getNextOpenDay(day, openWeekdays)).toBe(expectedDay);
});

describe('occupancy', () => {
  const bookings = [createScheduledBooking('10:00', '11:00')];

  test.each([
    ['07:00', 'partlyBusy', 'Free until 10:00 AM'],
    ['10:15', 'partlyBusy', 'Free at 11:00 AM'],
    ['11:00', 'free', '8 AM – 6 PM'],
    ['19:00', 'partlyBusy', 'Closed at 6:00 PM'],
  ])('at %s a space booked from 10 to 11 is %s', (clockTime, expectedLevel, expectedText) => {
    const slots = createSlots(clockTime, bookings);

    expect(getOccupancyLevel(slots)).toBe(expectedLevel);
    expect(describeAvailability(createSpace(), slots, OFFICE.timeZone)).toBe(expectedText);
  });

  test('is full when every remaining slot is booked', () => {
    const slots = createSlots('16:00', [createScheduledBooking('16:00', '18:00')]);

    expect(getOccupancyLevel(slots)).toBe('full');
  });

  test('is free after closing time if nobody booked', () => {
    expect(getOccupancyLevel(createSlots('22:00'))).toBe('free');
  });

  test('is closed without opening hours', () => {
    expect(getOccupancyLevel([])).toBe('closed');
  });
});

describe('floor plan', () => {
  function createPlacement(name: string, gridX: number, gridY: number, gridWidth = 1) {
    return { name, gridX, gridY, gridWidth };
  }

  function listNamesByRow(placements: ReturnType<typeof createPlacement>[]) {
    return arrangeInRows(placements).map((row) => row.map(({ name }) => name));
  }

  test('orders tiles by row, then by column', () => {
    const placements = [
      createPlacement('c', 0, 7),
      createPlacement('b', 1, 0),
      createPlacement('a', 0, 0),
    ];

    expect(listNamesByRow(placements)).toEqual([['a', 'b'], ['c']]);
  });

  test('moves a tile whose cell is covered to a row of its own', () => {
    const placements = [createPlacement('wide', 0, 0, 2), createPlacement('covered', 1, 0)];

    expect(listNamesByRow(placements)).toEqual([['wide'], ['covered']]);
  });

  test('omits unused columns beyond the minimum', () => {
    expect(listColumnIndexes([createPlacement('far', 9, 0, 2)], 2)).toEqual([0, 1, 9, 10]);
  });

  test.each([
    [1, { gridX: 1, gridY: 1 }],
    [2, { gridX: 0, gridY: 2 }],
  ])('places a new tile of width %i at %j', (gridWidth, expectedCell) => {
    const placements = [createPlacement('wide', 0, 0, 2), createPlacement('narrow', 0, 1)];

    expect(findFreePlacement(placements, gridWidth)).toMatchObject(expectedCell);
  });

  test('sorts floors by number', () => {
    expect(listFloors(['10', '2', '2'].map((floor) => ({ floor })))).toEqual(['2', '10']);
  });
});

describe('format', () => {
  test('names a run of weekdays and a midnight closing', () => {
    const space = createSpace({
      openFrom: '07:30',
      openTo: '24:00',
      openWeekdays: [1, 2, 3, 4, 5],
    });

    expect(formatOpeningHours(space)).toBe('Mon–Fri, 7:30 AM – midnight');
  });

  test('names round-the-clock hours', () => {
    const space = createSpace({ openFrom: '00:00', openTo: '24:00' });

    expect(formatOpeningHours(space)).toBe('Every day, 24 hours');
  });

  test('names the time zone only if it differs from the phone’s', () => {
    const phoneTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

    expect(formatForeignTimeZone(getInstant('10:00'), phoneTimeZone)).toBeUndefined();
    expect(formatForeignTimeZone(getInstant('10:00'), 'Pacific/Honolulu')).toBe('HST');
  });
});
