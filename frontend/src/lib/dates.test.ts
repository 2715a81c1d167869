import {
  formatClockTime,
  formatDayLabel,
  formatRelativeTime,
  formatTimeRange,
  formatTimeZoneName,
  parseZonedTime,
} from './dates';

const CHICAGO = 'America/Chicago';

// 7 PM in Chicago on the day before daylight saving time starts; already March 14 in UTC.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-14T01:00:00Z') }));

test.each([
  ['2027-03-14T02:00:00Z', 'Today'],
  ['2027-03-14T06:00:00Z', 'Tomorrow'],
  ['2027-03-13T05:59:00Z', 'Yesterday'],
  ['2027-03-15T05:00:00Z', 'Mon, Mar 15'],
  ['2026-12-25T18:00:00Z', 'Fri, Dec 25, 2026'],
])('labels %s as %s in the given zone', (instant, expectedLabel) => {
  expect(formatDayLabel(instant, CHICAGO)).toBe(expectedLabel);
});

test('formats midnight as 12:00 AM', () => {
  expect(formatClockTime('2027-03-14T06:00:00Z', CHICAGO)).toBe('12:00 AM');
});

test('parses a wall-clock time after the daylight saving change', () => {
  expect(parseZonedTime('2027-03-14T09:30', CHICAGO).toISOString()).toBe(
    '2027-03-14T14:30:00.000Z',
  );
});

test.each([
  ['2027-03-15T19:00:00Z', '2:00 – 3:30 PM'],
  ['2027-03-15T16:00:00Z', '11:00 AM – 3:30 PM'],
])('formats the range from %s as %s', (start, expectedText) => {
  expect(formatTimeRange(start, '2027-03-15T20:30:00Z', CHICAGO)).toBe(expectedText);
});

test.each([
  ['2027-03-14T01:02:00Z', 'Just now'],
  ['2027-03-14T00:55:00Z', '5m ago'],
  ['2027-03-13T22:00:00Z', '3h ago'],
  ['2027-03-12T00:00:00Z', '2d ago'],
])('gives the age of %s as %s', (instant, expectedText) => {
  expect(formatRelativeTime(instant)).toBe(expectedText);
});

test.each([
  ['skipped', '2027-03-14T02:30', '2027-03-14T08:30:00.000Z'],
  ['repeated', '2027-11-07T01:30', '2027-11-07T06:30:00.000Z'],
])('parses the %s wall-clock time %s as %s', (_kind, localTime, expectedInstant) => {
  expect(parseZonedTime(localTime, CHICAGO).toISOString()).toBe(expectedInstant);
});

test.each([
  ['Europe/Berlin', '2:15 PM GMT+2'],
  ['Asia/Kathmandu', '6:00 PM GMT+5:45'],
  ['America/Chicago', '7:15 AM CDT'],
  ['UTC', '12:15 PM UTC'],
])('formats a time in %s as %s without formatToParts', (timeZone, expectedText) => {
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');
  const instant = '2027-07-01T12:15:30Z';

  const text = `${formatClockTime(instant, timeZone)} ${formatTimeZoneName(instant, timeZone)}`;

  expect(text).toBe(expectedText);
  expect(formatToParts).not.toHaveBeenCalled();
});
