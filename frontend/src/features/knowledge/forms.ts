import { z } from 'zod';

import { createTextSchema } from '@/lib/textSchema';

const MAX_TITLE_LENGTH = 200;
export const MAX_PHRASING_LENGTH = 2000;
const MAX_BODY_LENGTH = 100_000;
const MAX_TERM_LENGTH = 100;

/** Reads terms that are separated by commas, semicolons or line breaks. */
export function createTermListSchema(maxTermCount: number) {
  return z
    .string()
    .transform((text) =>
      text
        .split(/[,;\n]/)
        .map((term) => term.trim())
        .filter(Boolean),
    )
    .refine((terms) => terms.length <= maxTermCount, `Enter ${maxTermCount} terms or fewer.`)
    .refine(
      (terms) => terms.every((term) => term.length <= MAX_TERM_LENGTH),
      `Keep each term to ${MAX_TERM_LENGTH} characters or fewer.`,
    );
}

export const topicSchema = createTextSchema('Enter a topic.', MAX_TERM_LENGTH);

export const articleSchema = z.object({
  title: createTextSchema('Enter a title.', MAX_TITLE_LENGTH),
  topic: topicSchema,
  body: createTextSchema('Write the article.', MAX_BODY_LENGTH),
});

export type ArticleValues = z.infer<typeof articleSchema>;

export const glossaryEntrySchema = z.object({
  terms: createTermListSchema(20).refine(
    (terms) => terms.length >= 2,
    'Enter at least two terms, separated by commas.',
  ),
});
