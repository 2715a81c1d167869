import { useConfirm } from '@/components/DialogProvider';
import { showErrorToast, showToast } from '@/components/ToastHost';

import { BOOKING_ERROR_MESSAGES } from './errorMessages';
import { useCancelBooking } from './queries';

/** Asks first, then cancels and reports the outcome. */
export function useConfirmedCancellation() {
  const confirm = useConfirm();
  const cancelBooking = useCancelBooking();

  async function confirmAndCancel(bookingId: string, detailLines: string[]) {
    const isConfirmed = await confirm({
      title: 'Cancel this booking?',
      message: detailLines.join('\n'),
      confirmLabel: 'Cancel booking',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await cancelBooking.mutateAsync(bookingId);
      showToast({ type: 'success', message: 'Booking cancelled' });
    } catch (error) {
      showErrorToast(error, BOOKING_ERROR_MESSAGES);
    }
  }

  return {
    requestCancellation: (bookingId: string, detailLines: string[]) =>
      void confirmAndCancel(bookingId, detailLines),
    pendingBookingId: cancelBooking.isPending ? cancelBooking.variables : undefined,
  };
}
