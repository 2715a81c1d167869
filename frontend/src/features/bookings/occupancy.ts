import { formatClockTime } from '@/lib/dates';
import type { Accent } from '@/theme/tokens';

import { formatDailyHours } from './labels';
import type { Slot } from './slots';
import type { Space } from './spaceQueries';

export const OCCUPANCY_LEVELS = {
  free: { label: 'Free', tone: 'success' },
  partlyBusy: { label: 'Partly busy', tone: 'warning' },
  full: { label: 'Full', tone: 'error' },
  closed: { label: 'Closed', tone: 'neutral' },
} as const satisfies Record<string, { label: string; tone: Accent }>;

type OccupancyLevel = keyof typeof OCCUPANCY_LEVELS;

/** Evaluates the slots that remain, or after closing time the whole day. */
export function getOccupancyLevel(slots: Slot[]): OccupancyLevel {
  if (slots.length === 0) {
    return 'closed';
  }
  const remainingSlots = slots.filter((slot) => !slot.isPast);
  const evaluatedSlots = remainingSlots.length > 0 ? remainingSlots : slots;
  if (evaluatedSlots.every((slot) => slot.booking)) {
    return 'full';
  }
  return evaluatedSlots.some((slot) => slot.booking) ? 'partlyBusy' : 'free';
}

/** "Free until 2:00 PM", "Free at 11:00 AM", "Closed at 6:00 PM" or the opening hours. */
export function describeAvailability(space: Space, slots: Slot[], timeZone: string): string {
  const lastSlot = slots.at(-1);
  if (!lastSlot) {
    return 'Not open this day';
  }
  if (lastSlot.isPast) {
    return `Closed at ${formatClockTime(lastSlot.end, timeZone)}`;
  }
  const remainingSlots = slots.filter((slot) => !slot.isPast);
  const bookedSlot = remainingSlots.find((slot) => slot.booking);
  const freeSlot = remainingSlots.find((slot) => !slot.booking);
  if (!bookedSlot || !freeSlot) {
    return formatDailyHours(space);
  }
  return freeSlot === remainingSlots[0]
    ? `Free until ${formatClockTime(bookedSlot.start, timeZone)}`
    : `Free at ${formatClockTime(freeSlot.start, timeZone)}`;
}
