import { parseZonedTime } from '@/lib/dates';

import type { Booking, DaySchedule, ScheduledBooking, SlotRange, SpaceSchedule } from '../queries';
import type { Space } from '../spaceQueries';

export const OFFICE = { id: 'office-1', name: 'Downtown', timeZone: 'America/Chicago' };
/** Far enough ahead to be bookable under the real clock. */
export const DAY = '2099-01-13';

/** The instant of a wall-clock time in the office, such as "10:30". */
export function getInstant(clockTime: string): string {
  return parseZonedTime(`${DAY}T${clockTime}`, OFFICE.timeZone).toISOString();
}

export function createRange(start: string, end: string): SlotRange {
  return { start: getInstant(start), end: getInstant(end) };
}

export function createSpace(values: Partial<Space> = {}): Space {
  return {
    id: 'space-1',
    officeId: OFFICE.id,
    name: 'Room A',
    kind: 'room',
    capacity: 6,
    floor: '1',
    gridX: 0,
    gridY: 0,
    gridWidth: 1,
    openFrom: '08:00',
    openTo: '18:00',
    openWeekdays: [1, 2, 3, 4, 5, 6, 7],
    active: true,
    ...values,
  };
}

export function createScheduledBooking(start: string, end: string): ScheduledBooking {
  return { id: `booking-${start}`, ...createRange(start, end), isMine: false, ownerName: null };
}

export function createSpaceSchedule(bookings: ScheduledBooking[] = []): SpaceSchedule {
  return { space: createSpace(), openRanges: [createRange('08:00', '18:00')], bookings };
}

export function createDaySchedule(bookings: ScheduledBooking[] = []): DaySchedule {
  return { office: OFFICE, day: DAY, spaces: [createSpaceSchedule(bookings)] };
}

export function createBooking(): Booking {
  return {
    id: 'booking-1',
    ...createRange('10:00', '11:00'),
    spaceId: 'space-1',
    space: { ...createSpace(), office: OFFICE },
    userId: 'profile-1',
    status: 'confirmed',
    createdVia: 'app',
  };
}
