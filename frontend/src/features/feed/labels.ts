import type { Option } from '@/components/option';
import { formatDateTime, formatDayLabel, formatTimeRange, getDateKey } from '@/lib/dates';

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

/** "Tomorrow, 9:00 – 10:30 AM", or both dates for an event that spans days. */
export function formatEventTime(start: string, end: string): string {
  return getDateKey(start) === getDateKey(end)
    ? `${formatDayLabel(start)}, ${formatTimeRange(start, end)}`
    : `${formatDateTime(start)} – ${formatDateTime(end)}`;
}
