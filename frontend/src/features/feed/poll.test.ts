import { applyVote, calculatePercentages } from './poll';
import { createPoll, createPollOptions } from './testing/createPost';

test.each([
  { voteCounts: [0, 0], expected: [0, 0] },
  { voteCounts: [1, 1, 1], expected: [34, 33, 33] },
  { voteCounts: [1, 2, 0], expected: [33, 67, 0] },
  { voteCounts: [1, 1, 1, 1, 1, 1], expected: [17, 17, 17, 17, 16, 16] },
  { voteCounts: [199, 1], expected: [100, 0] },
])('calculates $expected from $voteCounts', ({ voteCounts, expected }) => {
  expect(calculatePercentages(voteCounts)).toEqual(expected);
});

test('percentages add up to 100', () => {
  const totals = Array.from({ length: 500 }, (_, index) =>
    calculatePercentages([index + 1, index % 7, index % 13, 0]).reduce((sum, value) => sum + value),
  );

  expect(new Set(totals)).toEqual(new Set([100]));
});

test('a changed vote leaves the previous option', () => {
  const poll = createPoll({ pollOptions: createPollOptions(2, 0), myOptionId: 'monday' });

  expect(applyVote(poll, 'friday').pollOptions).toEqual(createPollOptions(1, 1));
});
