import { createLines } from './testing/createStream';
import { indexLines, parseStartSecond, searchLines } from './transcript';

test.each([
  ['', [0, 1, 2]],
  ['WIR', [0, 1]],
  ['wire & cafe', [1]],
  ['ire', []],
])('a search for "%s" keeps positions %j', (query, expectedPositions) => {
  const lines = indexLines(createLines(['A wire.', 'Wire fraud at the café.', 'Goodbye.']));

  expect(searchLines(lines, query).map(({ position }) => position)).toEqual(expectedPositions);
});

test.each([undefined, 'soon', '-5', 'Infinity'])('a link with at=%s starts at 0', (value) => {
  expect(parseStartSecond(value)).toBe(0);
});
