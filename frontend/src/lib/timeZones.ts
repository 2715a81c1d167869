// Day.js's timezone plugin reads `formatToParts` with a zone name. Hermes on iOS labels the "2" of
// "GMT+2" as a minute or a second there, which shifts every time in such a zone.

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

// Constructing a formatter is far slower than using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** The minutes by which `timeZone` is ahead of UTC at `epochMs`. */
export function getUtcOffset(epochMs: number, timeZone: string): number {
  const numbers = getFormatter(timeZone).format(epochMs).match(/\d+/g)?.map(Number) ?? [];
  const [month = NaN, day, year = NaN, hour = NaN, minute] = numbers;
  // Some engines write midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs / MINUTE_MS - Math.floor(epochMs / MINUTE_MS);
}

/**
 * The epoch milliseconds at which clocks in `timeZone` show `wallClockMs`, read as UTC. A repeated
 * time gives its first occurrence, and a skipped time moves forward by the length of the gap.
 */
export function getInstantOfWallClock(wallClockMs: number, timeZone: string): number {
  const offsetBefore = getUtcOffset(wallClockMs - DAY_MS, timeZone);
  const offsetAfter = getUtcOffset(wallClockMs + DAY_MS, timeZone);
  const matchingOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffset(wallClockMs - offset * MINUTE_MS, timeZone) === offset,
  );
  return wallClockMs - (matchingOffset ?? offsetBefore) * MINUTE_MS;
}
