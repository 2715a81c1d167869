import { buildLinePaths, getAxisMaximum, getPointIndex } from './chartGeometry';

const FRAME = { width: 40, height: 100, axisMaximum: 10, pointCount: 4 };

test.each([
  [0, 2],
  [3, 4],
  [24, 30],
  [13, 16],
  [100, 100],
  [1204, 1600],
])('the axis for a largest value of %d ends at %d', (largestValue, expectedMaximum) => {
  expect(getAxisMaximum(largestValue)).toBe(expectedMaximum);
});

test('a day without a value is a gap in the line, and a zero is not', () => {
  const points = [10, 0, null, 5].map((value) => ({ label: '', value }));

  expect(buildLinePaths(FRAME, points).line).toBe('M5,0L5,0L15,100M35,50L35,50');
});

test('a touch beyond an edge selects the outermost point', () => {
  expect([-9, 15, 99].map((x) => getPointIndex(FRAME, x))).toEqual([0, 1, 3]);
});
