import { z } from 'zod';

import type { Schemas } from '@/api/types';

export const MAX_FEATURES_LENGTH = 1000;

export const TONE_LABELS: Record<Schemas['CopyTone'], string> = {
  warm: 'Warm',
  professional: 'Professional',
  elegant: 'Elegant',
  upbeat: 'Upbeat',
};
const KIND_PHRASES: Record<Schemas['CopyKind'], string> = {
  listing: 'a listing description',
  social: 'a social post',
  email: 'an email',
};
export const OCCASIONS = [
  'For sale',
  'Just listed',
  'Coming soon',
  'Open house',
  'New price',
  'For rent',
  'Under contract',
  'Just sold',
] as const;

const shortTextSchema = z.string().trim().max(100, 'Keep it to 100 characters or fewer.');

export const copyFormSchema = z
  .object({
    kind: z.enum(['listing', 'social', 'email']),
    tone: z.enum(['warm', 'professional', 'elegant', 'upbeat']),
    occasion: z.enum(OCCASIONS),
    openHouseTime: shortTextSchema,
    address: shortTextSchema,
    neighborhood: shortTextSchema,
    propertyType: shortTextSchema,
    bedrooms: z.number().min(1, 'Enter 1 to 99.').max(99, 'Enter 1 to 99.').nullable(),
    bathrooms: z
      .string()
      .trim()
      .regex(/^(\d\d?([.,]\d\d?)?)?$/, 'Such as 2 or 2.5.'),
    squareFeet: z.number().min(100, 'At least 100.').max(999_999, 'That is too large.').nullable(),
    price: z.number().min(300, 'At least $300.').max(99_999_999, 'That is too large.').nullable(),
    features: z
      .string()
      .trim()
      .max(
        MAX_FEATURES_LENGTH,
        `Keep it to ${MAX_FEATURES_LENGTH.toLocaleString()} characters or fewer.`,
      ),
  })
  .refine(({ address, bedrooms }) => address !== '' || bedrooms !== null, {
    path: ['address'],
    message: 'Enter the address or the number of beds.',
  });

export type CopyFormValues = z.infer<typeof copyFormSchema>;

export const EMPTY_COPY_FORM: CopyFormValues = {
  kind: 'listing',
  tone: 'warm',
  occasion: 'For sale',
  openHouseTime: '',
  address: '',
  neighborhood: '',
  propertyType: '',
  bedrooms: null,
  bathrooms: '',
  squareFeet: null,
  price: null,
  features: '',
};

/** Words the form as a chat message. The server reads the labelled lines as they are. */
export function formatCopyRequest(values: CopyFormValues): string {
  const { occasion, openHouseTime, bedrooms, bathrooms, squareFeet, price } = values;
  const toneArticle = /^[aeiou]/.test(values.tone) ? 'an' : 'a';
  const sizes = [
    bedrooms && `${bedrooms} bed`,
    bathrooms && `${bathrooms.replace(',', '.')} bath`,
    squareFeet && `${squareFeet.toLocaleString('en-US')} sq ft`,
  ];
  const pricePeriod = occasion === 'For rent' ? ' per month' : '';
  return [
    `Write ${KIND_PHRASES[values.kind]} in ${toneArticle} ${values.tone} tone.`,
    occasion === 'Open house' && openHouseTime ? `Open house: ${openHouseTime}` : occasion,
    values.address && `Address: ${values.address}`,
    values.neighborhood && `Neighborhood: ${values.neighborhood}`,
    values.propertyType && `Property type: ${values.propertyType}`,
    sizes.filter(Boolean).join(', '),
    price && `Price: $${price.toLocaleString('en-US')}${pricePeriod}`,
    values.features && `Features: ${values.features}`,
  ]
    .filter(Boolean)
    .join('\n');
}
