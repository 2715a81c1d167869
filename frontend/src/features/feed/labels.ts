import type { Option } from '@/components/option';
import {
  formatDateTime,
  formatDayLabel,
  formatRelativeTime,
  formatTimeRange,
  getDateKey,
} from '@/lib/dates';

import type { Post } from './postCache';
import type { RsvpStatus } from './queries';

export const POST_TYPE_LABELS: Record<Post['type'], string> = {
  update: 'Update',
  announcement: 'Announcement',
  event: 'Event',
  poll: 'Poll',
};

export const RSVP_OPTIONS: Option<RsvpStatus>[] = [
  { value: 'going', label: 'Going' },
  { value: 'maybe', label: 'Maybe' },
  { value: 'no', label: 'Can’t go' },
];

/** "Poll · 2h ago · Edited" */
export function describePost({ type, createdAt, editedAt }: Post): string {
  return `${POST_TYPE_LABELS[type]} · ${formatRelativeTime(createdAt)}${editedAt ? ' · Edited' : ''}`;
}

export function getFirstLine({ body }: Post): string {
  return body.split('\n')[0] ?? '';
}

/** "Tomorrow, 9:00 – 10:30 AM", or both dates for an event that spans days. */
export function formatEventTime(start: string, end: string): string {
  return getDateKey(start) === getDateKey(end)
    ? `${formatDayLabel(start)}, ${formatTimeRange(start, end)}`
    : `${formatDateTime(start)} – ${formatDateTime(end)}`;
}
