export type ChartPoint = { label: string; value: number | null };

export type ChartFrame = { width: number; height: number; axisMaximum: number; pointCount: number };

const AXIS_STEPS = [1, 1.5, 2, 3, 4, 5, 6, 8, 10];

/** A round number at or above `largestValue`, whose half is a whole number too. */
export function getAxisMaximum(largestValue: number): number {
  const half = Math.max(Math.ceil(largestValue / 2), 1);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  return 2 * magnitude * (AXIS_STEPS.find((step) => step * magnitude >= half) ?? 10);
}

/** Each point owns an equal column of the frame, and sits at its center. */
export function getPointX({ width, pointCount }: ChartFrame, index: number): number {
  return ((index + 0.5) * width) / pointCount;
}

export function getPointY({ height, axisMaximum }: ChartFrame, value: number): number {
  return height * (1 - value / axisMaximum);
}

export function getPointIndex({ width, pointCount }: ChartFrame, x: number): number {
  return Math.min(Math.max(Math.floor((x / width) * pointCount), 0), pointCount - 1);
}

/** Returns the SVG paths of a line through `points` and of the area below it. Nulls are gaps. */
export function buildLinePaths(frame: ChartFrame, points: readonly ChartPoint[]) {
  let line = '';
  let area = '';
  points.forEach(({ value }, index) => {
    if (value === null) {
      return;
    }
    const x = getPointX(frame, index);
    const y = getPointY(frame, value);
    if ((points[index - 1]?.value ?? null) === null) {
      line += `M${x},${y}`;
      area += `M${x},${frame.height}`;
    }
    line += `L${x},${y}`;
    area += `L${x},${y}`;
    if ((points[index + 1]?.value ?? null) === null) {
      area += `L${x},${frame.height}Z`;
    }
  });
  return { line, area };
}
