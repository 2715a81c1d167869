import dayjs from 'dayjs';

import { getDateKey } from '@/lib/dates';

import type { ScheduledBooking, SlotRange, SpaceSchedule } from './queries';

const SLOT_MINUTES = 30;
const MAX_BOOKING_MINUTES = 4 * 60;

export interface Slot extends SlotRange {
  booking: ScheduledBooking | undefined;
  /** The slot now running is not past. */
  isPast: boolean;
}

export function getDurationMinutes({ start, end }: SlotRange): number {
  return dayjs(end).diff(start, 'minute');
}

export function hasMaxDuration(range: SlotRange): boolean {
  return getDurationMinutes(range) >= MAX_BOOKING_MINUTES;
}

export function isSameInstant(first: string, second: string): boolean {
  return Date.parse(first) === Date.parse(second);
}

/** Ranges are half-open, so back-to-back ones do not overlap. */
export function rangesOverlap(first: SlotRange, second: SlotRange): boolean {
  return (
    Date.parse(first.start) < Date.parse(second.end) &&
    Date.parse(second.start) < Date.parse(first.end)
  );
}

export function isSlotFree(slot: Slot): boolean {
  return !slot.isPast && !slot.booking;
}

function addMinutes(instant: string, minuteCount: number): string {
  return dayjs(instant).add(minuteCount, 'minute').toISOString();
}

function splitIntoSlots(range: SlotRange): SlotRange[] {
  return Array.from({ length: getDurationMinutes(range) / SLOT_MINUTES }, (_, index) => ({
    start: addMinutes(range.start, index * SLOT_MINUTES),
    end: addMinutes(range.start, (index + 1) * SLOT_MINUTES),
  }));
}

export function buildSlots(
  { openRanges, bookings }: Pick<SpaceSchedule, 'openRanges' | 'bookings'>,
  now: number,
): Slot[] {
  return openRanges.flatMap(splitIntoSlots).map((range) => ({
    ...range,
    booking: bookings.find((booking) => rangesOverlap(booking, range)),
    isPast: Date.parse(range.end) <= now,
  }));
}

/** The date key of the first day after `day` that is one of the ISO `openWeekdays`. */
export function getNextOpenDay(day: string, openWeekdays: number[]): string {
  // Day.js numbers Sunday 0 and ISO numbers it 7, which are equal modulo 7.
  const dayCounts = openWeekdays.map((weekday) => ((weekday - dayjs(day).day() + 6) % 7) + 1);
  return getDateKey(dayjs(day).add(Math.min(...dayCounts), 'day'));
}

function isRangeFree(slots: Slot[], range: SlotRange): boolean {
  const freeSlots = slots.filter((slot) => rangesOverlap(slot, range) && isSlotFree(slot));
  return freeSlots.length * SLOT_MINUTES === getDurationMinutes(range);
}

/** True if tapping `slot` would end `selection` exactly there. */
export function canExtendTo(slots: Slot[], selection: SlotRange, slot: Slot): boolean {
  const range = { start: selection.start, end: slot.end };
  const duration = getDurationMinutes(range);
  return duration > 0 && duration <= MAX_BOOKING_MINUTES && isRangeFree(slots, range);
}

/**
 * Returns the selection after a tap on the free `slot`. A later slot becomes the end, up to the
 * maximum duration; an earlier one, or one beyond a taken slot, becomes the new start.
 */
export function selectSlot(
  slots: Slot[],
  selection: SlotRange | undefined,
  slot: Slot,
): SlotRange | undefined {
  const slotRange = { start: slot.start, end: slot.end };
  if (!selection || dayjs(slot.start).isBefore(selection.start)) {
    return slotRange;
  }
  if (isSameInstant(slot.start, selection.start) && isSameInstant(slot.end, selection.end)) {
    return undefined;
  }
  const range = { start: selection.start, end: slot.end };
  if (!isRangeFree(slots, range)) {
    return slotRange;
  }
  return hasMaxDuration(range)
    ? { ...range, end: addMinutes(range.start, MAX_BOOKING_MINUTES) }
    : range;
}
