import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { usePagedList } from '@/api/paging';
import { signIn } from '@/api/session';
import type { Schemas } from '@/api/types';

import { getDeviceName } from './signIn';

export type DeviceSession = Schemas['DeviceSession'];

const SESSIONS_QUERY_KEY = ['sessions'] as const;

export const CODE_ERROR_MESSAGES = {
  rate_limited: 'Too many codes were requested. Use the last one, or try again later.',
};

export function useSendCode() {
  return useMutation({
    mutationFn: (body: Schemas['SendCodeRequest']) =>
      unwrapResponse(api.POST('/auth/codes', { body })),
  });
}

export function useVerifyCode() {
  return useMutation({
    mutationFn: (body: Schemas['VerifyCodeRequest']) =>
      unwrapResponse(api.POST('/auth/verify-code', { body })),
  });
}

export function useSetPassword() {
  return useMutation({
    mutationFn: async (values: Schemas['SetPasswordRequest']) => {
      const body = { ...values, deviceName: getDeviceName() };
      await signIn(await unwrapResponse(api.POST('/auth/set-password', { body })));
    },
  });
}

export function useChangePassword() {
  return useMutation({
    mutationFn: (body: Schemas['ChangePasswordRequest']) =>
      unwrapResponse(api.POST('/auth/change-password', { body })),
  });
}

export function useDeviceSessions() {
  return usePagedList<DeviceSession>({
    queryKey: SESSIONS_QUERY_KEY,
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/auth/sessions', { params: { query: { cursor } }, signal })),
  });
}

/** Signs out the device of session `id`, or with null every device but this one. */
export function useSignOutDevices() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string | null) =>
      id
        ? unwrapResponse(api.DELETE('/auth/sessions/{id}', { params: { path: { id } } }))
        : unwrapResponse(api.POST('/auth/sign-out-others')),
    onSettled: () => queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY }),
  });
}
