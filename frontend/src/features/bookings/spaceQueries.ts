import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { usePagedList } from '@/api/paging';
import type { Schemas } from '@/api/types';

import { BOOKINGS_QUERY_KEY } from './queries';

export type Space = Schemas['Space'];
export type SpaceDetail = Schemas['SpaceDetail'];
export type SpaceChanges = Schemas['SpaceChanges'];
export type AffectedBookings = Schemas['AffectedBookings'];

const SPACES_QUERY_KEY = [...BOOKINGS_QUERY_KEY, 'spaces'];
// The first page then holds all active spaces of an office.
const MAX_ACTIVE_SPACE_COUNT = 200;

export function useSpaces(officeId: string, { isActive }: { isActive: boolean }) {
  return usePagedList<Space>({
    queryKey: [...SPACES_QUERY_KEY, 'list', officeId, isActive],
    fetchPage: ({ cursor, signal }) => {
      const query = { officeId, active: isActive, cursor, limit: MAX_ACTIVE_SPACE_COUNT };
      return unwrapResponse(api.GET('/spaces', { params: { query }, signal }));
    },
  });
}

export function useSpace(id: string) {
  return useQuery({
    queryKey: [...SPACES_QUERY_KEY, 'detail', id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/spaces/{id}', { params: { path: { id } }, signal })),
    // The edit form takes its initial values from the first result, which must not be a stale one.
    gcTime: 0,
  });
}

export function useCreateSpace() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['CreateSpaceRequest']) =>
      unwrapResponse(api.POST('/spaces', { body })),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: BOOKINGS_QUERY_KEY }),
  });
}

export function useUpdateSpace(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['UpdateSpaceRequest']) =>
      unwrapResponse(api.PATCH('/spaces/{id}', { params: { path: { id } }, body })),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: BOOKINGS_QUERY_KEY }),
  });
}

export function usePreviewAffectedBookings(id: string) {
  return useMutation({
    mutationFn: (body: SpaceChanges) =>
      unwrapResponse(
        api.POST('/spaces/{id}/affected-bookings', { params: { path: { id } }, body }),
      ),
  });
}
