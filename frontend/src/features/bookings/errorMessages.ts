import type { MessagesByCode } from '@/api/errors';

export const SLOT_TAKEN_MESSAGE = 'Slot just taken';

export const BOOKING_ERROR_MESSAGES: MessagesByCode = {
  slot_taken: SLOT_TAKEN_MESSAGE,
  booking_end_not_after_start: 'Choose an end time after the start.',
  booking_off_boundary: 'Bookings start and end on the hour or half hour.',
  booking_too_long: 'A booking can last up to 4 hours.',
  booking_in_past: 'That time has passed. Choose a later one.',
  booking_outside_hours: 'That time is outside the opening hours.',
  booking_started: 'This booking has started, so it can’t be cancelled.',
  space_archived: 'This space can no longer be booked.',
};

export const SPACE_ERROR_MESSAGES: MessagesByCode = {
  bookings_affected: 'Someone just booked this space. Try again to see their booking first.',
  space_limit_reached: 'An office can have up to 200 spaces. Archive one first.',
};
