import dayjs, { extend, type Dayjs } from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc';

import { getInstantOfWallClock, getUtcOffset } from './timeZones';

extend(utcPlugin);

/** An ISO 8601 string with an offset, epoch milliseconds or a date object. */
export type Instant = string | number | Date | Dayjs;

const DATE_KEY_FORMAT = 'YYYY-MM-DD';
const DAY_LABELS_BY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/**
 * Here and below, `timeZone` is an IANA name and defaults to the device's zone. With a `timeZone`,
 * the result keeps the UTC offset of `instant` when days are added to it.
 */
export function toZonedTime(instant: Instant, timeZone?: string): Dayjs {
  const time = dayjs(instant);
  return timeZone && time.isValid() ? time.utcOffset(getUtcOffset(time.valueOf(), timeZone)) : time;
}

/** Reads a wall-clock time without an offset, such as "2027-03-14T09:30", in `timeZone`. */
export function parseZonedTime(localTime: string, timeZone?: string): Dayjs {
  return timeZone
    ? toZonedTime(getInstantOfWallClock(dayjs.utc(localTime).valueOf(), timeZone), timeZone)
    : dayjs(localTime);
}

/** "2027-03-14" */
export function getDateKey(instant: Instant, timeZone?: string): string {
  return toZonedTime(instant, timeZone).format(DATE_KEY_FORMAT);
}

/** Calendar days from today to `instant`; negative in the past. */
export function getDayOffset(instant: Instant, timeZone?: string): number {
  const today = dayjs.utc(getDateKey(Date.now(), timeZone));
  return dayjs.utc(getDateKey(instant, timeZone)).diff(today, 'day');
}

/** Calendar days from today in `timeZone` to the date key `day`; negative in the past. */
export function countDaysUntil(day: string, timeZone: string): number {
  return getDayOffset(day) - getDayOffset(getDateKey(Date.now(), timeZone));
}

/** "today", "tomorrow", "Friday" or "Mar 14" for the date key `day`, which is `dayCount` days ahead. */
export function formatUpcomingDay(day: string, dayCount: number): string {
  const dayName = ['today', 'tomorrow'][dayCount] ?? toZonedTime(day).format('dddd');
  return dayCount < 7 ? dayName : formatShortDate(day);
}

/** "2:30 PM" */
export function formatClockTime(instant: Instant, timeZone?: string): string {
  return toZonedTime(instant, timeZone).format('h:mm A');
}

/** "Mar 14, 2027" */
export function formatDate(instant: Instant, timeZone?: string): string {
  return toZonedTime(instant, timeZone).format('MMM D, YYYY');
}

/** "Mar 14", with the year when it is not the current one. */
export function formatShortDate(instant: Instant, timeZone?: string): string {
  const time = toZonedTime(instant, timeZone);
  const isCurrentYear = time.year() === toZonedTime(Date.now(), timeZone).year();
  return isCurrentYear ? time.format('MMM D') : formatDate(instant, timeZone);
}

/** "Today", "Tomorrow", "Yesterday" or "Sun, Mar 14" */
export function formatDayLabel(instant: Instant, timeZone?: string): string {
  return (
    DAY_LABELS_BY_OFFSET[getDayOffset(instant, timeZone)] ??
    `${toZonedTime(instant, timeZone).format('ddd')}, ${formatShortDate(instant, timeZone)}`
  );
}

/** "Tomorrow, 2:30 PM" */
export function formatDateTime(instant: Instant, timeZone?: string): string {
  return `${formatDayLabel(instant, timeZone)}, ${formatClockTime(instant, timeZone)}`;
}

/** "2:00 – 3:30 PM" or "11:00 AM – 1:00 PM" */
export function formatTimeRange(start: Instant, end: Instant, timeZone?: string): string {
  const startTime = toZonedTime(start, timeZone);
  const isSameMeridiem = startTime.format('A') === toZonedTime(end, timeZone).format('A');
  return `${startTime.format(isSameMeridiem ? 'h:mm' : 'h:mm A')} – ${formatClockTime(end, timeZone)}`;
}

/** The age of a past `instant`: "Just now", "5m ago", "3h ago", "2d ago", then "Mar 14". */
export function formatRelativeTime(instant: Instant): string {
  const minuteCount = dayjs().diff(instant, 'minute');
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (minuteCount < 1) {
    return 'Just now';
  }
  if (hourCount < 1) {
    return `${minuteCount}m ago`;
  }
  if (dayCount < 1) {
    return `${hourCount}h ago`;
  }
  return dayCount < 7 ? `${dayCount}d ago` : formatShortDate(instant);
}

/** "CST" or "GMT+2" */
export function formatTimeZoneName(instant: Instant, timeZone: string): string {
  const options = { timeZone, hour: 'numeric', timeZoneName: 'short' } as const;
  const text = new Intl.DateTimeFormat('en-US', options).format(dayjs(instant).toDate());
  return text.split(/\s/).at(-1) ?? timeZone;
}
