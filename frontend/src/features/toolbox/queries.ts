import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { fetchAllItems } from '@/api/fetchAllItems';
import { PERSISTED_QUERY } from '@/api/queryClient';
import type { Schemas } from '@/api/types';

export type Resource = Schemas['Resource'];

const LIST_QUERY_KEY = ['resources', 'list'] as const;

function getResourceQueryKey(id: string) {
  return ['resources', 'detail', id] as const;
}

/** Every resource, so that the whole toolbox can be searched offline. */
export function useResources() {
  return useQuery({
    queryKey: LIST_QUERY_KEY,
    queryFn: ({ signal }): Promise<Resource[]> =>
      fetchAllItems((query) =>
        unwrapResponse(api.GET('/resources', { params: { query }, signal })),
      ),
    ...PERSISTED_QUERY,
  });
}

export function useResource(id: string) {
  return useQuery({
    queryKey: getResourceQueryKey(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/resources/{id}', { params: { path: { id } }, signal })),
    // A form that started from a cached copy could name a file that has since been replaced.
    gcTime: 0,
  });
}

function useResourceMutation<Input = void>(mutationFn: (input: Input) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY }),
  });
}

export function useCreateResource() {
  return useResourceMutation((body: Schemas['CreateResourceRequest']) =>
    unwrapResponse(api.POST('/resources', { body })),
  );
}

export function useUpdateResource(id: string) {
  return useResourceMutation((body: Schemas['UpdateResourceRequest']) =>
    unwrapResponse(api.PATCH('/resources/{id}', { params: { path: { id } }, body })),
  );
}

export function useDeleteResource(id: string) {
  return useResourceMutation(() =>
    unwrapResponse(api.DELETE('/resources/{id}', { params: { path: { id } } })),
  );
}
