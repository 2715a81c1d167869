import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { personSchema } from '@/features/directory/people';
import {
  getVideoFieldValues,
  validateChosenVideo,
  videoFieldSchema,
} from '@/features/media/videoField';
import { createTextSchema } from '@/lib/textSchema';

import type { ModuleKind } from './labels';

export const MAX_OPTION_COUNT = 6;
export const MAX_QUESTION_COUNT = 100;
const MAX_DURATION_SEC = 8 * 60 * 60;

function createRangeSchema(max: number) {
  const message = `Enter a number from 1 to ${max}.`;
  return z.number().nullable().pipe(z.number(message).min(1, message).max(max, message));
}

export const courseSchema = z.object({
  title: createTextSchema('Enter a title.', 200),
  description: z.string().trim().max(2000, 'Use up to 2,000 characters.'),
  category: z.enum(['compliance', 'security', 'onboarding', 'sales', 'general']),
  dueDays: createRangeSchema(365),
  passMark: createRangeSchema(100),
  repeatsYearly: z.boolean(),
});

const questionSchema = z.object({
  prompt: createTextSchema('Enter the question.', 500),
  options: z.array(z.object({ text: createTextSchema('Enter this answer.', 300) })),
  correctIndex: z.number().min(0, 'Mark the correct answer.'),
});

export const moduleSchema = videoFieldSchema
  .extend({
    kind: z.enum(['video', 'document', 'quiz']),
    title: createTextSchema('Enter a title.', 200),
    questions: z.array(questionSchema),
  })
  .superRefine((values, context) => {
    // A document uses the same fields, with `source` always 'file'.
    if (values.kind !== 'quiz') {
      validateChosenVideo(values, context);
    }
  })
  .refine(
    ({ source, measuredVideo }) =>
      source === 'file' || (measuredVideo?.durationSec ?? 0) <= MAX_DURATION_SEC,
    { path: ['link'], message: 'A video can be up to 8 hours long.' },
  );

export type ModuleValues = z.infer<typeof moduleSchema>;

export function createEmptyQuestion(): ModuleValues['questions'][number] {
  return { prompt: '', options: [{ text: '' }, { text: '' }], correctIndex: -1 };
}

export function getModuleValues(kind: ModuleKind, module?: Schemas['CourseModule']): ModuleValues {
  const questions = module?.questions.map(({ prompt, options, correctIndex }) => ({
    prompt,
    options: options.map((text) => ({ text })),
    correctIndex,
  }));
  return {
    kind,
    title: module?.title ?? '',
    ...getVideoFieldValues(module?.mediaUrl, module?.durationSec),
    questions: questions ?? (kind === 'quiz' ? [createEmptyQuestion()] : []),
  };
}

export function toModuleRequest(values: ModuleValues): Schemas['SaveModuleRequest'] {
  const isLink = values.source === 'link';
  return {
    kind: values.kind,
    title: values.title,
    mediaUrl: isLink ? values.link : values.mediaUrl,
    durationSec: isLink ? values.measuredVideo?.durationSec : null,
    questions: values.questions.map((question) => ({
      ...question,
      options: question.options.map(({ text }) => text),
    })),
  };
}

export const audienceSchema = z
  .object({
    audience: z.enum(['people', 'teams', 'everyone']),
    people: z.array(personSchema),
    teamIds: z.array(z.string()),
  })
  .refine(({ audience, people }) => audience !== 'people' || people.length > 0, {
    path: ['people'],
    message: 'Choose at least one person.',
  })
  .refine(({ audience, teamIds }) => audience !== 'teams' || teamIds.length > 0, {
    path: ['teamIds'],
    message: 'Choose at least one team.',
  });
