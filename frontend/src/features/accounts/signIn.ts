import { useMutation } from '@tanstack/react-query';
import * as Device from 'expo-device';
import { z } from 'zod';

import { api, unwrapResponse } from '@/api/client';
import type { MessagesByCode } from '@/api/errors';
import { signIn } from '@/api/session';

import { createEmailSchema } from './fields';

export const signInSchema = z.object({
  email: createEmailSchema('Enter your work email.'),
  password: z.string().min(1, 'Enter your password.'),
});

type SignInValues = z.infer<typeof signInSchema>;

export const SIGN_IN_ERROR_MESSAGES: MessagesByCode = {
  invalid_credentials: 'That email and password don’t match.',
  not_invited: 'This address hasn’t been invited. Ask your admin for an invitation.',
  unverified_email: 'Your company account has no verified email address. Ask your admin for help.',
  sso_subject_mismatch:
    'This address is linked to another company account. Ask your admin for help.',
  sso_failed: 'Company sign-in didn’t finish. Please try again.',
  sso_unavailable: 'Company sign-in is unavailable right now. Try again in a moment.',
};

/** Names this phone in the list of signed-in devices. */
export function getDeviceName(): string | undefined {
  return Device.modelName ?? Device.osName ?? undefined;
}

export function useSignIn() {
  return useMutation({
    mutationFn: async (values: SignInValues) => {
      const body = { ...values, deviceName: getDeviceName() };
      await signIn(await unwrapResponse(api.POST('/auth/sign-in', { body })));
    },
  });
}
