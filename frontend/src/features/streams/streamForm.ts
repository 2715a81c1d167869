import { z } from 'zod';

import { createTextSchema } from '@/lib/textSchema';
import { webUrlSchema } from '@/lib/webUrlSchema';

export const MAX_DESCRIPTION_LENGTH = 2000;

const tagsSchema = z.array(z.string().max(40)).max(10);

function splitTags(text: string): string[] {
  return text
    .split(',')
    .map((tag) => tag.trim())
    .filter(Boolean);
}

/** `savedLiveUrl` is accepted as it is, because an unchanged URL is not sent. */
export function createStreamSchema(savedLiveUrl: string) {
  return z.object({
    title: createTextSchema('Enter a title.', 200),
    description: z.string().trim().max(MAX_DESCRIPTION_LENGTH, 'Use 2,000 characters or fewer.'),
    tags: z
      .string()
      .transform(splitTags)
      .refine((tags) => tagsSchema.safeParse(tags).success, 'Use up to 10 tags of 40 characters.'),
    scheduledAt: z.string({ error: 'Choose a date and time.' }),
    liveUrl: z
      .string()
      .trim()
      .refine(
        (url) => url === '' || url === savedLiveUrl || webUrlSchema.safeParse(url).success,
        'Enter the playback link. It starts with https://, not rtmp://.',
      )
      .transform((url) => url || null),
  });
}

export type StreamValues = z.output<ReturnType<typeof createStreamSchema>>;
