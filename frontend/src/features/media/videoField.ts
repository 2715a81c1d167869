import { z } from 'zod';

import { webUrlSchema } from '@/lib/webUrlSchema';

import { fileOrLinkSchema, getFileOrLinkValues, validateChosenUrl } from './fileOrLink';

/** The values of `FormVideoFields`. Check them with `validateChosenVideo`. */
export const videoFieldSchema = fileOrLinkSchema.extend({
  /** The last link whose video loaded. */
  measuredVideo: z.object({ url: z.string(), durationSec: z.number() }).nullable(),
});

export type VideoFieldValues = z.output<typeof videoFieldSchema>;

export function getVideoFieldValues(
  url: string | null | undefined,
  durationSec: number | null | undefined,
): VideoFieldValues {
  const values = getFileOrLinkValues(url);
  const measuredVideo = values.link && durationSec ? { url: values.link, durationSec } : null;
  return { ...values, measuredVideo };
}

/** A `superRefine` check that also refuses a link whose video has not loaded. */
export function validateChosenVideo(values: VideoFieldValues, context: z.RefinementCtx): void {
  validateChosenUrl(values, context);
  const isWebLink = values.source === 'link' && webUrlSchema.safeParse(values.link).success;
  if (isWebLink && values.measuredVideo?.url !== values.link) {
    const message = 'The video has to load below before you can save.';
    context.addIssue({ code: 'custom', path: ['link'], message });
  }
}
