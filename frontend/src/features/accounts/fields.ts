import { z } from 'zod';

const MIN_PASSWORD_LENGTH = 10;
const MAX_NAME_LENGTH = 100;

export const NEW_PASSWORD_INPUT_PROPS = {
  isPassword: true,
  autoComplete: 'new-password',
  textContentType: 'newPassword',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`,
} as const;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function createEmailSchema(emptyMessage: string) {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .regex(/^\S+@\S+$/, 'That doesn’t look like an email address.');
}

export const optionalNameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

export const nameSchema = optionalNameSchema.min(1, 'Enter a name.');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(200, 'Use at most 200 characters.');
