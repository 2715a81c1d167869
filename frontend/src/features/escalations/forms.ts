import { z } from 'zod';

import { personSchema } from '@/features/directory/people';
import {
  articleSchema,
  createTermListSchema,
  MAX_PHRASING_LENGTH,
  topicSchema,
} from '@/features/knowledge/forms';
import { createTextSchema } from '@/lib/textSchema';

export const MAX_REPLY_LENGTH = 3500;

const questionSchema = z.object({
  question: createTextSchema('Enter the question.', MAX_PHRASING_LENGTH),
});

export const attachQuestionSchema = questionSchema.extend({
  article: z
    .object({ id: z.string(), title: z.string() })
    .nullable()
    .refine((article) => article !== null, 'Choose the article that answers it.'),
});

export const draftArticleSchema = articleSchema.extend(questionSchema.shape);

export const routeSchema = z.object({
  topic: topicSchema,
  teamName: createTextSchema('Enter the team’s name.', 100),
  keywords: createTermListSchema(100),
  assignees: z
    .array(personSchema)
    .min(1, 'Choose at least one person.')
    .max(50, 'Choose 50 people or fewer.'),
});
