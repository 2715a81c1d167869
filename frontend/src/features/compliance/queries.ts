import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { usePagedList } from '@/api/paging';
import type { Schemas } from '@/api/types';
import { COMPLIANCE_QUERY_KEY } from '@/features/confirmations/queries';

export type GroupFilter = { officeId?: string; teamId?: string };
export type LicenseProblem = keyof Schemas['LicenseRosterCounts'];
type LicenseFilter = GroupFilter & { problem?: LicenseProblem };
export type AuditFilter = {
  category?: Schemas['AuditCategory'];
  actorId?: string;
  query?: string;
  firstDay?: string;
  lastDay?: string;
};

export function useLicenseRoster(filter: LicenseFilter) {
  return usePagedList({
    queryKey: [...COMPLIANCE_QUERY_KEY, 'license-roster', filter],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/license-roster', { params: { query: { ...filter, cursor } }, signal }),
      ),
  });
}

export function useLicenseCounts(query: GroupFilter) {
  return useQuery({
    queryKey: [...COMPLIANCE_QUERY_KEY, 'license-counts', query],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/license-roster/counts', { params: { query }, signal })),
    placeholderData: keepPreviousData,
  });
}

export function useMustReads() {
  return usePagedList({
    queryKey: [...COMPLIANCE_QUERY_KEY, 'must-reads'],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/must-reads', { params: { query: { cursor } }, signal })),
  });
}

export function useMustReadReport(id: string) {
  return useQuery({
    queryKey: [...COMPLIANCE_QUERY_KEY, 'must-read', id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/must-reads/{id}', { params: { path: { id } }, signal })),
  });
}

export function useReaders(id: string, filter: GroupFilter & { isConfirmed: boolean }) {
  return usePagedList({
    queryKey: [...COMPLIANCE_QUERY_KEY, 'readers', id, filter],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/must-reads/{id}/readers', {
          params: { path: { id }, query: { ...filter, cursor } },
          signal,
        }),
      ),
  });
}

export function useRemindReaders(id: string) {
  return useMutation({
    mutationFn: (body: GroupFilter) =>
      unwrapResponse(api.POST('/must-reads/{id}/reminders', { params: { path: { id } }, body })),
  });
}

export function useAuditLog(filter: AuditFilter) {
  return usePagedList({
    queryKey: [...COMPLIANCE_QUERY_KEY, 'audit-log', filter],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/audit-events', { params: { query: { ...filter, cursor } }, signal }),
      ),
  });
}
