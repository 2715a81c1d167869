import type { MessagesByCode } from '@/api/errors';
import { showErrorToast } from '@/components/ToastHost';

export const FEED_ERROR_MESSAGES: MessagesByCode = {
  poll_closed: 'This poll has closed.',
  poll_locked: 'Someone has voted, so the question and options can no longer change.',
  poll_changed: 'This poll was just edited. Check it and vote again.',
  event_ended: 'This event has ended.',
  stale_revision: 'Someone else just edited this post. Copy your text, then open it again.',
  already_saved:
    'Your first try was published, without your later changes. Go back to edit that post, or publish this as a second one.',
  invalid_media: 'That photo is no longer available. Remove it and add it again.',
};

export function showFeedError(error: Error): void {
  showErrorToast(error, FEED_ERROR_MESSAGES);
}
