import { createInitialValues, shiftEventEnd } from './postForm';

const formatTime = (hour: number) => `2027-03-01T${hour}:00:00.000Z`;

test.each([
  ['a new event lasts an hour', null, null, 15],
  ['a moved event keeps its length', formatTime(10), formatTime(13), 17],
  ['an end that was chosen first stays', null, formatTime(18), 18],
  ['an end before the start is replaced', null, formatTime(11), 15],
])('%s', (_title, eventStart, eventEnd, expectedHour) => {
  expect(shiftEventEnd({ eventStart, eventEnd }, formatTime(14))).toBe(formatTime(expectedHour));
});

test('a new poll closes at 5 PM three days later', () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T10:49:00') });

  expect(createInitialValues().pollClosesAt).toBe(new Date('2027-03-04T17:00:00').toISOString());
});
