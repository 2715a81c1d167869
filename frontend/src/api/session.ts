import type { Unsubscribe } from '@/services/types';

import type { ApiError } from './errors';
import { revokeAbandonedToken } from './revocation';
import { endSession, useSessionStore, type Profile } from './sessionStore';

export { startSession as signIn, updateCurrentProfile, type Profile } from './sessionStore';

/** The signed-in user. Only screens under `app/(app)/` may call it. */
export function useCurrentProfile(): Profile {
  const profile = useSessionStore((state) => state.profile);
  if (!profile) {
    throw new Error('useCurrentProfile was called without a session');
  }
  return profile;
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.profile !== null);
}

/** Why the server ended the last session, for `getErrorMessage`; null after a plain sign-out. */
export function useSessionEndError(): ApiError | null {
  return useSessionStore((state) => state.endError);
}

export function isAdmin(profile: Pick<Profile, 'role'>): boolean {
  return profile.role === 'admin';
}

export function isStaffOrAdmin(profile: Pick<Profile, 'role'>): boolean {
  return profile.role === 'staff' || isAdmin(profile);
}

export function subscribeToSessionEnd(listener: () => void): Unsubscribe {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.token && !state.token) {
      listener();
    }
  });
}

/** Signs out at once, offline too. */
export async function signOut(): Promise<void> {
  await endSession();
  await revokeAbandonedToken();
}
