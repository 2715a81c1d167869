import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { usePagedList } from '@/api/paging';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';

export function useAdminDashboard() {
  const query = useQuery({
    queryKey: ['analytics', 'dashboard'],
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
  return useQuery({
    queryKey: ['analytics', 'report', days],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/analytics', { params: { query: { days } }, signal })),
    placeholderData: keepPreviousData,
    ...PERSISTED_QUERY,
  });
}

export function useActiveUsers() {
  return usePagedList({
    queryKey: ['analytics', 'active-users'],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/analytics/active-users', { params: { query: { cursor } }, signal })),
  });
}

export function useQuestions(days: number) {
  return usePagedList({
    queryKey: ['analytics', 'questions', days],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/analytics/questions', { params: { query: { days, cursor } }, signal }),
      ),
  });
}

export function useChats(days: number, isEscalated: boolean | undefined) {
  return usePagedList({
    queryKey: ['analytics', 'chats', days, isEscalated],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/analytics/chats', { params: { query: { days, isEscalated, cursor } }, signal }),
      ),
  });
}

export function useCourseCompletion(days: number) {
  return usePagedList({
    queryKey: ['analytics', 'courses', days],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/analytics/courses', { params: { query: { days, cursor } }, signal }),
      ),
  });
}

export function useOverdueAssignments() {
  return usePagedList({
    queryKey: ['analytics', 'overdue-assignments'],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/analytics/overdue-assignments', { params: { query: { cursor } }, signal }),
      ),
  });
}

export function useRoomUtilisation(days: number) {
  return usePagedList({
    queryKey: ['analytics', 'rooms', days],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/analytics/rooms', { params: { query: { days, cursor } }, signal })),
  });
}

export function useRoomBookings(id: string, days: number) {
  return usePagedList({
    queryKey: ['analytics', 'bookings', id, days],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/analytics/rooms/{id}/bookings', {
          params: { path: { id }, query: { days, cursor } },
          signal,
        }),
      ),
  });
}
