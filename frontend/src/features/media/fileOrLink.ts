import { z } from 'zod';

import { isApiPath } from '@/api/config';
import { addMissingScheme, webUrlSchema } from '@/lib/webUrlSchema';

import { mediaUrlSchema } from './uploadField';

export const SOURCE_OPTIONS = [
  { value: 'file', label: 'Upload a file' },
  { value: 'link', label: 'Use a link' },
] as const;

/** The fields of a form that takes an upload or a web link. Both are kept while it is edited. */
export const fileOrLinkSchema = z.object({
  source: z.enum(['file', 'link']),
  mediaUrl: z.string().nullable(),
  link: z.string().trim().overwrite(addMissingScheme),
});

export type FileOrLinkValues = z.output<typeof fileOrLinkSchema>;

export function getFileOrLinkValues(url: string | null | undefined): FileOrLinkValues {
  return url && !isApiPath(url)
    ? { source: 'link', mediaUrl: null, link: url }
    : { source: 'file', mediaUrl: url ?? null, link: '' };
}

export function getChosenUrl({ source, mediaUrl, link }: FileOrLinkValues): string {
  return source === 'file' ? (mediaUrl ?? '') : link;
}

/** A `superRefine` check of the chosen source alone. */
export function validateChosenUrl(values: FileOrLinkValues, context: z.RefinementCtx): void {
  const fieldName = values.source === 'file' ? 'mediaUrl' : 'link';
  const schema = values.source === 'file' ? mediaUrlSchema : webUrlSchema;
  for (const { message } of schema.safeParse(values[fieldName]).error?.issues ?? []) {
    context.addIssue({ code: 'custom', path: [fieldName], message });
  }
}
