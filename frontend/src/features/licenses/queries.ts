import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { usePagedList } from '@/api/paging';
import { PERSISTED_QUERY } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { COMPLIANCE_QUERY_KEY } from '@/features/confirmations/queries';

export type License = Schemas['License'];

export function useOwnLicenses() {
  return usePagedList({
    queryKey: [...COMPLIANCE_QUERY_KEY, 'licenses'],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/licenses', { params: { query: { cursor } }, signal })),
    isPersisted: true,
  });
}

export function useLicense(id: string) {
  return useQuery({
    queryKey: [...COMPLIANCE_QUERY_KEY, 'license', id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/licenses/{id}', { params: { path: { id } }, signal })),
    ...PERSISTED_QUERY,
  });
}

/** Refetches after a failure too: a conflict means that the cached entry is out of date. */
function useLicenseMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: COMPLIANCE_QUERY_KEY }),
  });
}

export function useSaveLicense(id: string, kind: Schemas['LicenseKind'], isNew: boolean) {
  return useLicenseMutation((values: Omit<Schemas['CreateLicenseRequest'], 'id' | 'kind'>) =>
    isNew
      ? unwrapResponse(api.POST('/licenses', { body: { id, kind, ...values } }))
      : unwrapResponse(api.PATCH('/licenses/{id}', { params: { path: { id } }, body: values })),
  );
}

export function useRemoveLicense() {
  return useLicenseMutation((id: string) =>
    unwrapResponse(api.DELETE('/licenses/{id}', { params: { path: { id } } })),
  );
}

export function useToggleVerification() {
  return useLicenseMutation(({ id, revision, verifiedAt }: License) => {
    const params = { path: { id } };
    return verifiedAt
      ? unwrapResponse(api.DELETE('/licenses/{id}/verification', { params }))
      : unwrapResponse(api.PUT('/licenses/{id}/verification', { params, body: { revision } }));
  });
}
