import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { personSchema } from '@/features/directory/people';
import { fileOrLinkSchema, getFileOrLinkValues } from '@/features/media/fileOrLink';
import { mediaUrlSchema } from '@/features/media/uploadField';
import { createTextSchema } from '@/lib/textSchema';
import { webUrlSchema } from '@/lib/webUrlSchema';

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

export const moduleSchema = fileOrLinkSchema
  .extend({
    kind: z.enum(['video', 'document', 'quiz']),
    title: createTextSchema('Enter a title.', 200),
    mediaUrl: mediaUrlSchema.nullable(),
    /** The last link whose video loaded. */
    measuredVideo: z.object({ url: z.string(), durationSec: z.number() }).nullable(),
    questions: z.array(questionSchema),
  })
  .superRefine(({ kind, source, mediaUrl, link, measuredVideo }, context) => {
    const addIssue = (name: string, message: string) =>
      context.addIssue({ code: 'custom', path: [name], message });
    if (kind === 'quiz') {
      return;
    }
    if (source === 'file') {
      if (!mediaUrl) {
        addIssue('mediaUrl', 'Choose a file.');
      }
    } else if (!webUrlSchema.safeParse(link).success) {
      addIssue('link', 'Enter a link that starts with https://.');
    } else if (measuredVideo?.url !== link) {
      addIssue('link', 'The video has to load below before you can save.');
    } else if (measuredVideo.durationSec > MAX_DURATION_SEC) {
      addIssue('link', 'A video can be up to 8 hours long.');
    }
  });

export type ModuleValues = z.infer<typeof moduleSchema>;

export function createEmptyQuestion(): ModuleValues['questions'][number] {
  return { prompt: '', options: [{ text: '' }, { text: '' }], correctIndex: -1 };
}

export function getModuleValues(kind: ModuleKind, module?: Schemas['CourseModule']): ModuleValues {
  const sourceValues = getFileOrLinkValues(module?.mediaUrl);
  const url = sourceValues.link;
  const questions = module?.questions.map(({ prompt, options, correctIndex }) => ({
    prompt,
    options: options.map((text) => ({ text })),
    correctIndex,
  }));
  return {
    kind,
    title: module?.title ?? '',
    ...sourceValues,
    measuredVideo: url && module?.durationSec ? { url, durationSec: module.durationSec } : null,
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
