import { getInitials } from './Avatar';

test.each([
  ['Dana Whitfield', 'DW'],
  ['María de la Cruz', 'MC'],
  ['  émile  ', 'É'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
