import { getGreeting } from './greeting';

test.each([
  [3, 'Good evening'],
  [4, 'Good morning'],
  [11, 'Good morning'],
  [12, 'Good afternoon'],
  [16, 'Good afternoon'],
  [17, 'Good evening'],
])('greets at hour %i with "%s"', (hour, expectedGreeting) => {
  expect(getGreeting(hour)).toBe(expectedGreeting);
});
