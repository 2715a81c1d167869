import { formatPlaybackTime } from './playbackTime';

test.each([
  [0, '0:00'],
  [245.9, '4:05'],
  [3599, '59:59'],
  [3845, '1:04:05'],
])('formats %d seconds as %s', (totalSeconds, expected) => {
  expect(formatPlaybackTime(totalSeconds)).toBe(expected);
});
