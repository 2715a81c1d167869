import { useQuery } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { fetchAllItems } from '@/api/fetchAllItems';
import { PERSISTED_QUERY } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import type { Option } from '@/components/option';

export type Office = Schemas['Office'];
export type Team = Schemas['Team'];

export const OFFICES_QUERY_KEY = ['offices'] as const;
export const TEAMS_QUERY_KEY = ['teams'] as const;

export function useOffices() {
  return useQuery({
    queryKey: OFFICES_QUERY_KEY,
    queryFn: ({ signal }): Promise<Office[]> =>
      fetchAllItems((query) => unwrapResponse(api.GET('/offices', { params: { query }, signal }))),
    ...PERSISTED_QUERY,
  });
}

export function useTeams() {
  return useQuery({
    queryKey: TEAMS_QUERY_KEY,
    queryFn: ({ signal }): Promise<Team[]> =>
      fetchAllItems((query) => unwrapResponse(api.GET('/teams', { params: { query }, signal }))),
    ...PERSISTED_QUERY,
  });
}

function toOptions(groups: readonly Team[] = []): Option<string>[] {
  return groups.map(({ id, name }) => ({ value: id, label: name }));
}

/** Empty until the offices have loaded. */
export function useOfficeOptions(): Option<string>[] {
  return toOptions(useOffices().data);
}

/** Empty until the teams have loaded. */
export function useTeamOptions(): Option<string>[] {
  return toOptions(useTeams().data);
}
