import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { api, unwrapResponse } from '@/api/client';
import { removePagedItem, usePagedList } from '@/api/paging';
import type { Schemas } from '@/api/types';

import { listFloors } from './floorPlan';

export type Booking = Schemas['Booking'];
export type DaySchedule = Schemas['DaySchedule'];
export type SpaceSchedule = Schemas['SpaceSchedule'];
export type ScheduledBooking = Schemas['ScheduledBooking'];
export type SlotRange = Schemas['SlotRange'];

export const BOOKINGS_QUERY_KEY = ['bookings'] as const;
const MY_BOOKINGS_QUERY_KEY = [...BOOKINGS_QUERY_KEY, 'mine'];
const SCHEDULE_REFETCH_INTERVAL_MS = 60_000;

/** `floors` stays that of the previous day while another loads, so that its picker does not blink. */
export function useDaySchedule(officeId: string, day: string) {
  const { data, isPlaceholderData, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: [...BOOKINGS_QUERY_KEY, 'schedule', officeId, day],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/spaces/schedule', { params: { query: { officeId, day } }, signal })),
    refetchInterval: useIsFocused() && SCHEDULE_REFETCH_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });
  const spaces = data && data.office.id === officeId ? data.spaces.map(({ space }) => space) : [];
  return {
    data: isPlaceholderData ? undefined : data,
    floors: listFloors(spaces),
    error,
    dataUpdatedAt,
    refetch,
  };
}

export function useAlternatives(spaceId: string, { start, end }: SlotRange) {
  return useQuery({
    queryKey: ['booking-alternatives', spaceId, start, end],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/spaces/{id}/alternatives', {
          params: { path: { id: spaceId }, query: { start, end } },
          signal,
        }),
      ),
    gcTime: 0,
  });
}

export function useMyBookings() {
  return usePagedList<Booking>({
    queryKey: MY_BOOKINGS_QUERY_KEY,
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/bookings', { params: { query: { cursor } }, signal })),
    isPersisted: true,
  });
}

export function useCreateBooking() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['CreateBookingRequest']) =>
      unwrapResponse(api.POST('/bookings', { body })),
    // A refusal also means that the schedule on screen is stale.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: BOOKINGS_QUERY_KEY }),
  });
}

export function useCancelBooking() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(api.POST('/bookings/{id}/cancel', { params: { path: { id } } })),
    onSuccess: ({ id }) => removePagedItem(queryClient, MY_BOOKINGS_QUERY_KEY, id),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: BOOKINGS_QUERY_KEY }),
  });
}
