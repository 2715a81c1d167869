import { useState } from 'react';

import { createId } from '@/api/createId';
import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { finishForm } from '@/components/finishForm';
import { playHaptic } from '@/components/haptics';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useSaveStatus } from '@/components/useSaveStatus';

import { BOOKING_ERROR_MESSAGES } from './errorMessages';
import { formatDatedSlotRange } from './labels';
import { useCreateBooking, type ScheduledBooking, type SlotRange } from './queries';
import { rangesOverlap } from './slots';

/** Holds the range chosen on a timeline and books it. */
export function useSlotSelection(
  spaceId: string,
  bookings: ScheduledBooking[],
  initialRange: SlotRange | undefined,
) {
  // Each range gets one booking ID, so that confirming again after a timeout is a retry.
  const [selection, setSelection] = useState(
    () => initialRange && { ...initialRange, id: createId() },
  );
  const createBooking = useCreateBooking();
  useDiscardGuard(createBooking.isPending, useSaveStatus(createBooking));

  function selectRange(range: SlotRange | undefined) {
    if (!createBooking.isPending) {
      createBooking.reset();
      setSelection(range && { start: range.start, end: range.end, id: createId() });
    }
  }

  function confirmSelection() {
    if (!selection) {
      return;
    }
    createBooking.mutate(
      { ...selection, spaceId },
      {
        onSuccess: (booking) => {
          const time = formatDatedSlotRange(booking, booking.space.office.timeZone);
          finishForm(`${booking.space.name} booked: ${time}`);
        },
        onError: () => playHaptic('error'),
      },
    );
  }

  const { error } = createBooking;
  const isTaken =
    hasErrorCode(error, 'slot_taken') ||
    (selection !== undefined &&
      bookings.some((booking) => booking.id !== selection.id && rangesOverlap(booking, selection)));

  return {
    selection,
    selectRange,
    confirmSelection,
    isTaken,
    isConfirming: createBooking.isPending,
    errorMessage: error && !isTaken ? getErrorMessage(error, BOOKING_ERROR_MESSAGES) : undefined,
  };
}
