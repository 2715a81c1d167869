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

export function formatTag(tag: string): string {
  return tag.charAt(0).toUpperCase() + tag.slice(1);
}
