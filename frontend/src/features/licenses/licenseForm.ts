import { z } from 'zod';

import { mediaUrlSchema } from '@/features/media/uploadField';

import type { LicenseKind } from './labels';
import { isStateCode } from './states';

export const MAX_NUMBER_LENGTH = 40;
export const MAX_INSURER_LENGTH = 100;

export function createLicenseSchema(kind: LicenseKind) {
  const isInsurance = kind === 'insurance';
  return z.object({
    state: z
      .string()
      .nullable()
      .transform((state) => (isStateCode(state) ? state : null))
      .refine((state) => isInsurance || state !== null, 'Choose the state.'),
    insurer: z
      .string()
      .trim()
      .refine((insurer) => !isInsurance || insurer !== '', 'Enter the insurer.')
      .transform((insurer) => insurer || null),
    number: z.string().trim().min(1, 'Enter the number.'),
    expiresOn: z
      .string()
      .nullable()
      .pipe(z.string({ error: 'Choose the expiry date.' })),
    proofUrl: mediaUrlSchema.nullable(),
  });
}
