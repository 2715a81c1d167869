import dayjs from 'dayjs';

import type { IconName } from '@/components/Icon';
import {
  formatDayLabel,
  formatTimeRange,
  formatTimeZoneName,
  toZonedTime,
  type Instant,
} from '@/lib/dates';
import { formatCount } from '@/lib/text';

import type { SlotRange } from './queries';
import { getDurationMinutes } from './slots';
import type { Space } from './spaceQueries';

export const SPACE_ICONS: Record<Space['kind'], IconName> = { room: 'users', resource: 'package' };

export const WEEKDAY_OPTIONS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map(
  (label, index) => ({ value: index + 1, label }),
);

export function joinDetails(...details: (string | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatFloor(floor: string): string {
  return /^\d+$/.test(floor) ? `Floor ${floor}` : floor;
}

export function formatCapacity({ kind, capacity }: Pick<Space, 'kind' | 'capacity'>): string {
  if (kind === 'resource') {
    return 'Resource';
  }
  return formatCount(capacity, 'seat');
}

/** "1 h 30 min" */
export function formatDuration(range: SlotRange): string {
  const totalMinutes = getDurationMinutes(range);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}

/** "MST", or undefined if the phone's clock shows the same time at `instant`. */
export function formatForeignTimeZone(instant: Instant, timeZone: string): string | undefined {
  const isPhoneOffset = toZonedTime(instant, timeZone).utcOffset() === dayjs(instant).utcOffset();
  return isPhoneOffset ? undefined : formatTimeZoneName(instant, timeZone);
}

/** "2:00 – 3:30 PM", followed by the zone if the phone is in another. */
export function formatSlotRange({ start, end }: SlotRange, timeZone: string): string {
  const parts = [formatTimeRange(start, end, timeZone), formatForeignTimeZone(start, timeZone)];
  return parts.filter(Boolean).join(' ');
}

/** "Tomorrow, 2:00 – 3:30 PM" */
export function formatDatedSlotRange(range: SlotRange, timeZone: string): string {
  return `${formatDayLabel(range.start, timeZone)}, ${formatSlotRange(range, timeZone)}`;
}

/** "Tue, Jan 12" for the date key `day`. */
export function formatDay(day: string): string {
  return dayjs(day).format('ddd, MMM D');
}

/** The date key `day`, followed by the zone if the phone is in another. */
export function formatScheduleDay(day: string, timeZone: string): string {
  return joinDetails(formatDay(day), formatForeignTimeZone(dayjs(day).hour(12), timeZone));
}

function formatTimeOfDay(timeOfDay: string): string {
  return timeOfDay === '24:00'
    ? 'midnight'
    : dayjs(`2000-01-01T${timeOfDay}`).format('h:mm A').replace(':00', '');
}

function formatWeekdays(weekdays: number[]): string {
  const labels = WEEKDAY_OPTIONS.filter(({ value }) => weekdays.includes(value)).map(
    ({ label }) => label,
  );
  const isConsecutive = Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
  if (labels.length === WEEKDAY_OPTIONS.length) {
    return 'Every day';
  }
  return isConsecutive && labels.length > 2 ? `${labels[0]}–${labels.at(-1)}` : labels.join(', ');
}

/** "8 AM – 6 PM" */
export function formatDailyHours({ openFrom, openTo }: Space): string {
  const isAlwaysOpen = openFrom === '00:00' && openTo === '24:00';
  return isAlwaysOpen ? '24 hours' : `${formatTimeOfDay(openFrom)} – ${formatTimeOfDay(openTo)}`;
}

/** "Mon–Fri, 8 AM – 6 PM" */
export function formatOpeningHours(space: Space): string {
  return `${formatWeekdays(space.openWeekdays)}, ${formatDailyHours(space)}`;
}
