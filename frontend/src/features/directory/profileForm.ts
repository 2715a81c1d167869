import { z } from 'zod';

import { createEmailSchema, nameSchema, optionalNameSchema } from '@/features/accounts/fields';
import { roleSchema } from '@/features/accounts/roles';

export const contactSchema = z.object({
  name: nameSchema,
  title: optionalNameSchema,
  // The server checks the format.
  phone: z
    .string()
    .trim()
    .max(40, 'Use at most 40 characters.')
    .nullable()
    .transform((phone) => phone || null),
});

/** What only an admin sets. */
export const accessSchema = z.object({
  email: createEmailSchema('Enter an email address.'),
  role: roleSchema,
  officeId: z.string().nullable(),
  teamId: z.string().nullable(),
});

/** Sending only these keeps what someone else changed while the form was open. */
export function pickChangedValues<Values extends object>(
  values: Values,
  initialValues: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const key in values) {
    if (values[key] !== initialValues[key]) {
      changes[key] = values[key];
    }
  }
  return changes;
}
