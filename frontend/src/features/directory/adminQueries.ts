import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { createUploadFetch } from '@/api/files';
import { usePagedList } from '@/api/paging';
import { useCurrentProfile } from '@/api/session';
import { CURRENT_PROFILE_QUERY_KEY } from '@/api/socketConnection';
import type { Schemas } from '@/api/types';
import { useServices } from '@/services/ServicesContext';
import type { LocalFile } from '@/services/types';

import { OFFICES_QUERY_KEY, TEAMS_QUERY_KEY } from './groups';
import { PROFILES_QUERY_KEY, useUpdateProfile } from './queries';

export type Invitation = Schemas['Invitation'];
export type RosterReport = Schemas['RosterReport'];

const INVITATIONS_QUERY_KEY = ['invitations'] as const;
const ROSTER_PREVIEW_QUERY_KEY = ['roster-preview'] as const;
// The signed-in profile holds the names of its office and team, and the office's time zone.
const AFFECTED_QUERY_KEYS = [
  CURRENT_PROFILE_QUERY_KEY,
  PROFILES_QUERY_KEY,
  INVITATIONS_QUERY_KEY,
  OFFICES_QUERY_KEY,
  TEAMS_QUERY_KEY,
];

/** A mutation after which the lists of people, invitations, offices and teams load again. */
function useAdminMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () =>
      AFFECTED_QUERY_KEYS.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey })),
  });
}

export function usePeopleCounts() {
  return useQuery({
    queryKey: [...PROFILES_QUERY_KEY, 'counts'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/people-counts', { signal })),
  });
}

export function useInvitations(query: string) {
  return usePagedList<Invitation>({
    queryKey: [...INVITATIONS_QUERY_KEY, query],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/invitations', { params: { query: { query, cursor } }, signal })),
    keepsPreviousItems: true,
  });
}

export function useCreateInvitation() {
  return useAdminMutation((body: Schemas['CreateInvitationRequest']) =>
    unwrapResponse(api.POST('/invitations', { body })),
  );
}

export function useResendInvitation() {
  return useAdminMutation((id: string) =>
    unwrapResponse(api.POST('/invitations/{id}/resend', { params: { path: { id } } })),
  );
}

export function useRevokeInvitation() {
  return useAdminMutation((id: string) =>
    unwrapResponse(api.DELETE('/invitations/{id}', { params: { path: { id } } })),
  );
}

export function useRosterPreview(file: LocalFile | undefined) {
  const { fileUploader } = useServices();
  return useQuery({
    queryKey: [...ROSTER_PREVIEW_QUERY_KEY, file],
    queryFn: file
      ? ({ signal }) =>
          unwrapResponse(
            api.POST('/roster/preview', {
              fetch: createUploadFetch(fileUploader, { file, signal }),
            }),
          )
      : skipToken,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
}

export function useImportRoster() {
  const { fileUploader } = useServices();
  return useAdminMutation((file: LocalFile) =>
    unwrapResponse(
      api.POST('/roster/import', { fetch: createUploadFetch(fileUploader, { file }) }),
    ),
  );
}

export function useTimeZoneNames() {
  return useQuery({
    queryKey: ['time-zones'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/time-zones', { signal })),
  }).data?.names;
}

type OfficeValues = { name: string; timeZone: string; joinsOffice: boolean };

/** `joinsOffice` also moves the signed-in admin to the office. */
export function useSaveOffice(id: string, isNew: boolean) {
  const updateOwnProfile = useUpdateProfile(useCurrentProfile().id);
  const queryClient = useQueryClient();
  return useAdminMutation(async ({ joinsOffice, ...values }: OfficeValues) => {
    await (isNew
      ? unwrapResponse(api.POST('/offices', { body: { ...values, id } }))
      : unwrapResponse(api.PATCH('/offices/{id}', { params: { path: { id } }, body: values })));
    // A roster that is open below this form may have been waiting for the office.
    void queryClient.invalidateQueries({ queryKey: ROSTER_PREVIEW_QUERY_KEY });
    if (joinsOffice) {
      await updateOwnProfile.mutateAsync({ officeId: id });
    }
  });
}

export function useSaveTeam(id: string, isNew: boolean) {
  return useAdminMutation((values: { name: string }) =>
    isNew
      ? unwrapResponse(api.POST('/teams', { body: { ...values, id } }))
      : unwrapResponse(api.PATCH('/teams/{id}', { params: { path: { id } }, body: values })),
  );
}

export function useDeleteGroup(kind: 'office' | 'team') {
  return useAdminMutation((id: string) =>
    unwrapResponse(api.DELETE(`/${kind}s/{id}`, { params: { path: { id } } })),
  );
}
