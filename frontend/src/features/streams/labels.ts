import type { EmptyStateProps } from '@/components/EmptyState';
import { formatClockTime, formatDate, formatDateTime } from '@/lib/dates';

import type { Stream } from './queries';

export const NO_MATCHING_RECORDINGS: EmptyStateProps = {
  icon: 'search',
  title: 'No recordings match',
  message: 'Try fewer or different words.',
};

export function formatStreamDate(stream: Pick<Stream, 'status' | 'scheduledAt'>): string {
  return stream.status === 'archived'
    ? formatDate(stream.scheduledAt)
    : formatDateTime(stream.scheduledAt);
}

export function formatLiveStart({ startedAt, scheduledAt }: Stream): string {
  return `Started ${formatClockTime(startedAt ?? scheduledAt)}`;
}
