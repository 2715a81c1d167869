/** A copy of the directory on the device. It is too large for the persisted query cache. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { getAccountStorageKey } from '@/api/accountStorage';
import { api, unwrapResponse } from '@/api/client';
import { fetchAllItems } from '@/api/fetchAllItems';
import { useCurrentProfile, type Profile } from '@/api/session';

import { indexProfiles } from './people';

// Android's AsyncStorage cannot read an entry above about 2 MB; a chunk is about 400 KB.
const CHUNK_SIZE = 1_000;
const CHUNK_COUNT = 5;
const MAX_SAVED_PROFILE_COUNT = CHUNK_SIZE * CHUNK_COUNT;
const MAX_AGE_MS = 12 * 60 * 60 * 1000;

const SAVED_DIRECTORY_QUERY_KEY = ['saved-directory'] as const;
const SYNC_QUERY_KEY = ['saved-directory-sync'] as const;

function getChunkKeys(profileId: string): string[] {
  return Array.from({ length: CHUNK_COUNT }, (_, index) =>
    getAccountStorageKey(profileId, `directory:${index}`),
  );
}

function getSavedAtKey(profileId: string): string {
  return getAccountStorageKey(profileId, 'directory:saved-at');
}

async function readSavedAt(profileId: string): Promise<number> {
  return Number(await AsyncStorage.getItem(getSavedAtKey(profileId)));
}

function fetchProfiles(signal: AbortSignal, officeId?: string): Promise<Profile[]> {
  return fetchAllItems(
    (page) =>
      unwrapResponse(api.GET('/profiles', { params: { query: { ...page, officeId } }, signal })),
    MAX_SAVED_PROFILE_COUNT,
  );
}

/** Puts the user's own office first when the brokerage exceeds what is saved. */
async function downloadDirectory({ officeId }: Profile, signal: AbortSignal): Promise<Profile[]> {
  const profiles = await fetchProfiles(signal);
  if (profiles.length < MAX_SAVED_PROFILE_COUNT || !officeId) {
    return profiles;
  }
  const officeMembers = await fetchProfiles(signal, officeId);
  return [...officeMembers, ...profiles.filter((profile) => profile.officeId !== officeId)];
}

async function writeDirectory(profileId: string, profiles: readonly Profile[]): Promise<void> {
  const chunks = getChunkKeys(profileId).map((key, index): [string, string] => [
    key,
    JSON.stringify(profiles.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE)),
  ]);
  await AsyncStorage.multiSet([...chunks, [getSavedAtKey(profileId), String(Date.now())]]);
}

async function readDirectory(profileId: string) {
  const chunks = await AsyncStorage.multiGet(getChunkKeys(profileId));
  const profiles = chunks.flatMap(([, chunk]): Profile[] => JSON.parse(chunk ?? '[]'));
  return { index: indexProfiles(profiles), savedAt: await readSavedAt(profileId) };
}

async function reloadSavedDirectory(queryClient: QueryClient, profileId: string): Promise<void> {
  const directory = await readDirectory(profileId);
  queryClient.setQueryData(SAVED_DIRECTORY_QUERY_KEY, directory);
}

/** Downloads the directory at launch and on return to the app, once the copy has aged. */
export function useSavedDirectorySync(): void {
  const profile = useCurrentProfile();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: SYNC_QUERY_KEY,
    queryFn: async ({ signal }) => {
      if (Date.now() - (await readSavedAt(profile.id)) > MAX_AGE_MS) {
        const profiles = await downloadDirectory(profile, signal);
        // A sign-out aborts the query and wipes the storage, which must then stay empty.
        if (!signal.aborted) {
          await writeDirectory(profile.id, profiles);
          await reloadSavedDirectory(queryClient, profile.id);
        }
      }
      return null;
    },
  });
}

/** Applies a change made on this device, so that the copy need not be downloaded again. */
export async function updateSavedProfile(
  queryClient: QueryClient,
  accountId: string,
  changedProfile: Profile,
): Promise<void> {
  for (const [key, chunk] of await AsyncStorage.multiGet(getChunkKeys(accountId))) {
    if (chunk?.includes(changedProfile.id)) {
      const profiles: Profile[] = JSON.parse(chunk);
      const updatedProfiles = profiles.map((profile) =>
        profile.id === changedProfile.id ? changedProfile : profile,
      );
      await AsyncStorage.setItem(key, JSON.stringify(updatedProfiles));
    }
  }
  await reloadSavedDirectory(queryClient, accountId);
}

/** `savedAt` is 0 before the first download. */
export function useSavedDirectory() {
  const { id } = useCurrentProfile();
  return useQuery({
    queryKey: SAVED_DIRECTORY_QUERY_KEY,
    queryFn: () => readDirectory(id),
    // Each socket connection invalidates every query, and this one parses up to 2 MB.
    staleTime: 'static',
    structuralSharing: false,
  }).data;
}
