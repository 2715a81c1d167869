import { api } from './client';
import { getApiConfig, reportError } from './config';
import { ApiError } from './errors';
import { readAbandonedToken } from './sessionStore';
import { createAuthHeaders, isSessionRejected } from './transport';

/** Resolves to true once the server no longer accepts `token`. */
function revokeToken(token: string): Promise<boolean> {
  return api.POST('/auth/sign-out', { headers: createAuthHeaders(token) }).then(
    () => true,
    (error: unknown) => error instanceof ApiError && isSessionRejected(error),
  );
}

/**
 * Ends the server's side of a signed-out session, which also stops its pushes. After a sign-out
 * without a connection, this runs again at each launch and reconnection until it succeeds.
 */
export async function revokeAbandonedToken(): Promise<void> {
  try {
    const token = await readAbandonedToken();
    // The second read skips the deletion when someone signed in during the request.
    if (token && (await revokeToken(token)) && (await readAbandonedToken()) === token) {
      await getApiConfig().tokenStorage.deleteToken();
    }
  } catch (error) {
    reportError(error);
  }
}
