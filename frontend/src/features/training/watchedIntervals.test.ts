import { findPlayedInterval, mergeIntervals } from './watchedIntervals';

test('merges overlapping and touching intervals', () => {
  const intervals = [
    { start: 20, end: 30 },
    { start: 0, end: 5 },
    { start: 5, end: 10 },
    { start: 22, end: 25 },
  ];

  expect(mergeIntervals(intervals)).toEqual([
    { start: 0, end: 10 },
    { start: 20, end: 30 },
  ]);
});

test.each([
  ['normal playback', 12, 1, { start: 10, end: 12 }],
  ['double speed', 14, 2, { start: 10, end: 14 }],
  ['a forward seek', 14, 1, undefined],
  ['a backward seek', 3, 1, undefined],
  ['a stall', 10, 1, undefined],
])('finds the played interval for %s', (_name, position, playbackRate, expected) => {
  const previous = { position: 10, sampledAt: 0 };

  expect(findPlayedInterval(previous, { position, sampledAt: 2000 }, playbackRate)).toEqual(
    expected,
  );
});
