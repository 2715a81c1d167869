import { useMutation } from '@tanstack/react-query';
import * as Device from 'expo-device';
import { z } from 'zod';

import { api, unwrapResponse } from '@/api/client';
import type { MessagesByCode } from '@/api/errors';
import { signIn } from '@/api/session';

export const signInSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, 'Enter your work email.')
    .regex(/^\S+@\S+$/, 'That doesn’t look like an email address.'),
  password: z.string().min(1, 'Enter your password.'),
});

export type SignInValues = z.infer<typeof signInSchema>;

export const SIGN_IN_ERROR_MESSAGES: MessagesByCode = {
  invalid_credentials: 'That email and password don’t match.',
};

export function useSignIn() {
  return useMutation({
    mutationFn: async (values: SignInValues) => {
      const body = { ...values, deviceName: Device.modelName ?? undefined };
      await signIn(await unwrapResponse(api.POST('/auth/sign-in', { body })));
    },
  });
}
