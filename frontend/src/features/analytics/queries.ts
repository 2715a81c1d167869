import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { usePagedList } from '@/api/paging';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';
import { useRefetchOnFocus } from '@/api/useRefetchOnFocus';

const ANALYTICS_QUERY_KEY = ['analytics'] as const;
const DASHBOARD_QUERY_KEY = [...ANALYTICS_QUERY_KEY, 'dashboard'];
const REPORT_QUERY_KEY = [...ANALYTICS_QUERY_KEY, 'report'];
const OVERDUE_QUERY_KEY = [...ANALYTICS_QUERY_KEY, 'overdue-assignments'];

export function useAdminDashboard() {
  useRefetchOnFocus(DASHBOARD_QUERY_KEY);
  const query = useQuery({
    queryKey: DASHBOARD_QUERY_KEY,
    queryFn: ({ signal }) => unwrapResponse(api.GET('/admin-dashboard', { signal })),
    ...PERSISTED_QUERY,
  });
  const refetch = () => void query.refetch();
  useSocketEvent('escalation:assigned', refetch);
  useSocketEvent('stream:live', refetch);
  useSocketEvent('stream:ended', refetch);
  return query;
}

export function useReport(days: number) {
  useRefetchOnFocus(REPORT_QUERY_KEY);
  return useQuery({
    queryKey: [...REPORT_QUERY_KEY, days],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/analytics', { params: { query: { days } }, signal })),
    placeholderData: keepPreviousData,
    ...PERSISTED_QUERY,
  });
}

export function useActiveUsers() {
  return usePagedList({
    queryKey: [...ANALYTICS_QUERY_KEY, 'active-users'],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/analytics/active-users', { params: { query: { cursor } }, signal })),
  });
}

export function useQuestions(days: number) {
  return usePagedList({
    queryKey: [...ANALYTICS_QUERY_KEY, 'questions', days],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/analytics/questions', { params: { query: { days, cursor } }, signal }),
      ),
  });
}

export function useChats(days: number, isEscalated: boolean | undefined) {
  return usePagedList({
    queryKey: [...ANALYTICS_QUERY_KEY, 'chats', days, isEscalated],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/analytics/chats', { params: { query: { days, isEscalated, cursor } }, signal }),
      ),
  });
}

export function useCourseCompletion(days: number) {
  return usePagedList({
    queryKey: [...ANALYTICS_QUERY_KEY, 'courses', days],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/analytics/courses', { params: { query: { days, cursor } }, signal }),
      ),
  });
}

export function useOverdueAssignments() {
  useRefetchOnFocus(OVERDUE_QUERY_KEY);
  return usePagedList({
    queryKey: OVERDUE_QUERY_KEY,
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/analytics/overdue-assignments', { params: { query: { cursor } }, signal }),
      ),
  });
}

export function useRoomUtilisation(days: number) {
  return usePagedList({
    queryKey: [...ANALYTICS_QUERY_KEY, 'rooms', days],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/analytics/rooms', { params: { query: { days, cursor } }, signal })),
  });
}

export function useRoomBookings(id: string, days: number) {
  return usePagedList({
    queryKey: [...ANALYTICS_QUERY_KEY, 'bookings', id, days],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/analytics/rooms/{id}/bookings', {
          params: { path: { id }, query: { days, cursor } },
          signal,
        }),
      ),
  });
}
