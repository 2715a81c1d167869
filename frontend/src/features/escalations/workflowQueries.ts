import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { fetchAllItems } from '@/api/fetchAllItems';
import { updatePagedItem, usePagedList } from '@/api/paging';
import type { Schemas } from '@/api/types';

import { ESCALATIONS_QUERY_KEY } from './queries';

export type EscalationRoute = Schemas['EscalationRoute'];
export type Assignee = Schemas['EscalationAssignee'];

const ROUTES_KEY = [...ESCALATIONS_QUERY_KEY, 'routes'];
const ASSIGNEES_KEY = [...ESCALATIONS_QUERY_KEY, 'assignees'];

export function useRoutes() {
  return useQuery({
    queryKey: [...ROUTES_KEY, 'list'],
    queryFn: ({ signal }) =>
      fetchAllItems((query) =>
        unwrapResponse(api.GET('/escalation-routes', { params: { query }, signal })),
      ),
  });
}

export function useRoute(id: string) {
  return useQuery({
    queryKey: [...ROUTES_KEY, 'detail', id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/escalation-routes/{id}', { params: { path: { id } }, signal })),
    // The form takes its values once, so it must not start from a cached copy.
    gcTime: 0,
  });
}

function useRouteMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [...ROUTES_KEY, 'list'] }),
  });
}

export function useSaveRoute(id: string, isNew: boolean) {
  return useRouteMutation((body: Schemas['EscalationRouteValues']) =>
    isNew
      ? unwrapResponse(api.POST('/escalation-routes', { body: { id, ...body } }))
      : unwrapResponse(api.PUT('/escalation-routes/{id}', { params: { path: { id } }, body })),
  );
}

export function useDeleteRoute(id: string) {
  return useRouteMutation(() =>
    unwrapResponse(api.DELETE('/escalation-routes/{id}', { params: { path: { id } } })),
  );
}

export function useAssignees(query: string) {
  return usePagedList({
    queryKey: [...ASSIGNEES_KEY, 'list', query],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/escalation-assignees', { params: { query: { cursor, query } }, signal }),
      ),
    keepsPreviousItems: true,
  });
}

export function useAssignee(id: string) {
  return useQuery({
    queryKey: [...ASSIGNEES_KEY, 'detail', id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/escalation-assignees/{id}', { params: { path: { id } }, signal })),
  });
}

export function useSetAvailability(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isAvailable: boolean) =>
      unwrapResponse(
        api.PUT('/escalation-assignees/{id}/availability', {
          params: { path: { id } },
          body: { isAvailable },
        }),
      ),
    onSuccess: (assignee) => {
      queryClient.setQueryData([...ASSIGNEES_KEY, 'detail', id], assignee);
      updatePagedItem<Assignee>(queryClient, ASSIGNEES_KEY, id, () => assignee);
    },
  });
}

export function useTrial() {
  return useMutation({
    mutationFn: (text: string) => unwrapResponse(api.POST('/assistant/trials', { body: { text } })),
  });
}
