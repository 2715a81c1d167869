import { formatPeopleCount } from '@/lib/text';

import { showToast } from './ToastHost';

/** The server skips everyone who was reminded today, so `recipientCount` can be 0. */
export function showReminderToast(recipientCount: number): void {
  showToast(
    recipientCount > 0
      ? { type: 'success', message: `Reminded ${formatPeopleCount(recipientCount)}` }
      : { type: 'info', message: 'Already reminded today' },
  );
}
