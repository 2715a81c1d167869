import { useConfirm } from '@/components/DialogProvider';
import { showErrorToast, showToast } from '@/components/ToastHost';

import { BOOKING_ERROR_MESSAGES } from './errorMessages';
import { useCancelBooking } from './queries';

/** Asks first, then cancels and reports the outcome. */
export function useConfirmedCancellation() {
  const confirm = useConfirm();
  const cancelBooking = useCancelBooking();

  async function confirmAndCancel(bookingId: string, description: string) {
    const isConfirmed = await confirm({
      title: 'Cancel this booking?',
      message: description,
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
    requestCancellation: (bookingId: string, description: string) =>
      void confirmAndCancel(bookingId, description),
    pendingBookingId: cancelBooking.isPending ? cancelBooking.variables : undefined,
  };
}
