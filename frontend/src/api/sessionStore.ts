import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { create } from 'zustand';

import type { Unsubscribe } from '@/services/types';

import { wipeAccountStorage } from './accountStorage';
import { getApiConfig, reportError } from './config';
import type { ApiError } from './errors';
import { createQueryClient } from './queryClient';
import { startQueryPersistence } from './queryPersistence';
import type { Schemas } from './types';

export type Profile = Schemas['Profile'];

interface Credentials {
  token: string;
  profile: Profile;
}

interface SessionState {
  token: string | null;
  profile: Profile | null;
  /** True until the stored session and its cache have been read. */
  isRestoring: boolean;
  /** The server's refusal that ended the last session, for the sign-in screen to explain. */
  endError: ApiError | null;
  /** One per session, so that a late response never reaches the next account's cache. */
  queryClient: QueryClient;
}

const PROFILE_STORAGE_KEY = 'session:profile';

let stopQueryPersistence: Unsubscribe | undefined;

export const useSessionStore = create<SessionState>(() => ({
  token: null,
  profile: null,
  isRestoring: true,
  endError: null,
  queryClient: createQueryClient(),
}));

async function activateSession({ token, profile }: Credentials): Promise<void> {
  const queryClient = createQueryClient();
  stopQueryPersistence?.();
  stopQueryPersistence = await startQueryPersistence(queryClient, profile.id);
  useSessionStore.setState({ token, profile, queryClient, endError: null });
}

/** Resumes the stored session without the network. */
export async function restoreSession(): Promise<void> {
  try {
    const [token, storedProfile] = await Promise.all([
      getApiConfig().tokenStorage.readToken(),
      AsyncStorage.getItem(PROFILE_STORAGE_KEY),
    ]);
    if (token && storedProfile) {
      await activateSession({ token, profile: JSON.parse(storedProfile) });
    }
  } catch (error) {
    reportError(error);
  } finally {
    useSessionStore.setState({ isRestoring: false });
  }
}

/** A stored token without a profile: a sign-out leaves one, and so does an uninstall on iOS. */
export async function readAbandonedToken(): Promise<string | null> {
  const token = await getApiConfig().tokenStorage.readToken();
  return (await AsyncStorage.getItem(PROFILE_STORAGE_KEY)) ? null : token;
}

export async function startSession(credentials: Credentials): Promise<void> {
  const { tokenStorage } = getApiConfig();
  // In this order the new token is never abandoned, and an old one never gets the new profile.
  await tokenStorage.deleteToken();
  await AsyncStorage.setItem(PROFILE_STORAGE_KEY, JSON.stringify(credentials.profile));
  await tokenStorage.writeToken(credentials.token);
  await activateSession(credentials);
}

/** Replaces the signed-in user's profile. Any other `profile` is ignored. */
export async function updateCurrentProfile(profile: Profile): Promise<void> {
  const currentProfile = useSessionStore.getState().profile;
  const serializedProfile = JSON.stringify(profile);
  if (currentProfile?.id === profile.id && JSON.stringify(currentProfile) !== serializedProfile) {
    useSessionStore.setState({ profile });
    await AsyncStorage.setItem(PROFILE_STORAGE_KEY, serializedProfile);
  }
}

/** Removes the account's data. Without `endError` the token stays stored until it is revoked. */
export async function endSession(endError: ApiError | null = null): Promise<void> {
  const previousClient = useSessionStore.getState().queryClient;
  stopQueryPersistence?.();
  useSessionStore.setState({
    token: null,
    profile: null,
    endError,
    queryClient: createQueryClient(),
  });
  previousClient.clear();
  await Promise.all([
    endError && getApiConfig().tokenStorage.deleteToken(),
    AsyncStorage.removeItem(PROFILE_STORAGE_KEY),
    wipeAccountStorage(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
    getApiConfig().fileSharer.deleteSharedFiles(),
  ]).catch(reportError);
}
