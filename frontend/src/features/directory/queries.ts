import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { api, unwrapResponse } from '@/api/client';
import { reportError } from '@/api/config';
import type { MessagesByCode } from '@/api/errors';
import { usePagedList } from '@/api/paging';
import { updateCurrentProfile, useCurrentProfile, type Profile } from '@/api/session';
import type { Schemas } from '@/api/types';
import { useIsOffline } from '@/api/useIsOffline';
import type { ListSource } from '@/components/listSource';

import { searchProfiles, type PeopleFilters } from './people';
import { updateSavedProfile, useSavedDirectory } from './savedDirectory';

export const PROFILES_QUERY_KEY = ['profiles'] as const;

const PAGE_SIZE = 40;

export const PROFILE_ERROR_MESSAGES: MessagesByCode = {
  last_admin: 'Keyhall needs at least one active admin. Make someone else an admin first.',
  invalid_media: 'That photo can’t be used. Choose it again.',
};

/** Searches the server, or the copy on the device while the server has not answered. */
export function usePeopleSearch(
  query: string,
  { officeId, teamId, role, staffOnly, active }: PeopleFilters = {},
): ListSource<Profile> {
  const filters = useMemo(
    () => ({ officeId, teamId, role, staffOnly, active }),
    [officeId, teamId, role, staffOnly, active],
  );
  const isOffline = useIsOffline();
  const savedDirectory = useSavedDirectory();
  const canUseSavedDirectory = Boolean(savedDirectory?.savedAt) && active !== false;
  const list = usePagedList<Profile>({
    queryKey: [...PROFILES_QUERY_KEY, 'list', query, filters],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/profiles', {
          params: { query: { ...filters, query, cursor, limit: PAGE_SIZE } },
          signal,
        }),
      ),
    keepsPreviousItems: !canUseSavedDirectory && active !== false,
  });

  const isAwaitingServer = canUseSavedDirectory && (isOffline || list.isPending);
  const savedIndex = isAwaitingServer ? savedDirectory?.index : undefined;
  const savedItems = useMemo(
    () => savedIndex && searchProfiles(savedIndex, query, filters),
    [savedIndex, query, filters],
  );
  // The copy can lack recent joiners, so online only the server says that no one matches.
  if (savedItems && (isOffline || savedItems.length > 0)) {
    return { items: savedItems, dataUpdatedAt: savedDirectory?.savedAt, refetch: list.refetch };
  }
  return list;
}

export function useProfileQuery(id: string) {
  return useQuery({
    queryKey: [...PROFILES_QUERY_KEY, 'detail', id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/profiles/{id}', { params: { path: { id } }, signal })),
  });
}

/** Falls back to the copy on the device until the server has answered. */
export function useProfile(id: string) {
  const savedDirectory = useSavedDirectory();
  const { data, error, dataUpdatedAt, refetch } = useProfileQuery(id);
  return {
    data: data ?? savedDirectory?.index.find(({ profile }) => profile.id === id)?.profile,
    dataUpdatedAt: dataUpdatedAt || (savedDirectory?.savedAt ?? 0),
    error,
    refetch,
  };
}

export function useUpdateProfile(id: string) {
  const queryClient = useQueryClient();
  const accountId = useCurrentProfile().id;
  return useMutation({
    mutationFn: (body: Schemas['UpdateProfileRequest']) =>
      unwrapResponse(api.PATCH('/profiles/{id}', { params: { path: { id } }, body })),
    onSuccess: async (profile) => {
      queryClient.setQueryData([...PROFILES_QUERY_KEY, 'detail', id], profile);
      // Every feature shows names and photos, and a deactivation also changes routes and rosters.
      void queryClient.invalidateQueries();
      updateSavedProfile(queryClient, accountId, profile).catch(reportError);
      await updateCurrentProfile(profile);
    },
  });
}
