import { useMutation, useQuery } from '@tanstack/react-query';
import { AuthRequest, exchangeCodeAsync, makeRedirectUri } from 'expo-auth-session';

import { api, unwrapResponse } from '@/api/client';
import { ApiError } from '@/api/errors';
import { signIn } from '@/api/session';
import type { Schemas } from '@/api/types';

import { getDeviceName } from './signIn';

export function useHasSso(): boolean {
  const { data } = useQuery({
    queryKey: ['sign-in-options'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/auth/options', { signal })),
  });
  return data?.hasSso ?? false;
}

/** Runs the authorization code flow with PKCE. Resolves to null when the user cancels. */
async function requestIdToken(attempt: Schemas['SsoAttempt']): Promise<string | null> {
  const { clientId, nonce, authorizationEndpoint, tokenEndpoint } = attempt;
  const redirectUri = makeRedirectUri({ path: 'sign-in' });
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
    usePKCE: true,
    extraParams: { nonce },
  });
  const result = await request.promptAsync({ authorizationEndpoint });
  if (result.type === 'error') {
    throw new ApiError('sso_failed', { cause: result.error });
  }
  if (result.type !== 'success') {
    return null;
  }
  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    { tokenEndpoint },
  ).catch((cause: unknown) => {
    throw new ApiError('sso_failed', { cause });
  });
  if (!idToken) {
    throw new ApiError('sso_failed');
  }
  return idToken;
}

export function useSsoSignIn() {
  return useMutation({
    mutationFn: async () => {
      const attempt = await unwrapResponse(api.POST('/auth/sso/attempts'));
      const idToken = await requestIdToken(attempt);
      if (idToken) {
        const body = { idToken, attemptSecret: attempt.attemptSecret, deviceName: getDeviceName() };
        await signIn(await unwrapResponse(api.POST('/auth/sso/sign-in', { body })));
      }
    },
  });
}
