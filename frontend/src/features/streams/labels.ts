import { formatClockTime, formatDate, formatDateTime } from '@/lib/dates';

import type { Stream } from './queries';

export function formatStreamDate(stream: Pick<Stream, 'status' | 'scheduledAt'>): string {
  return stream.status === 'archived'
    ? formatDate(stream.scheduledAt)
    : formatDateTime(stream.scheduledAt);
}

export function formatLiveStart({ startedAt, scheduledAt }: Stream): string {
  return `Started ${formatClockTime(startedAt ?? scheduledAt)}`;
}
