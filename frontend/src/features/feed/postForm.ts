import dayjs from 'dayjs';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { mediaUrlSchema } from '@/features/media/uploadField';

import type { Post } from './postCache';

export const MAX_BODY_LENGTH = 5000;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;
export const MAX_OPTION_LENGTH = 100;
export const MAX_LOCATION_LENGTH = 200;

const DEFAULT_EVENT_MINUTES = 60;
const DEFAULT_POLL_DAYS = 3;
const DEFAULT_POLL_CLOSE_HOUR = 17;

/** The shape of the form, without its rules. The fields of every type keep their input. */
export const postValuesSchema = z.object({
  type: z.enum(['update', 'announcement', 'event', 'poll']),
  body: z.string(),
  imageUrl: z.string().nullable(),
  pinned: z.boolean(),
  requiresConfirmation: z.boolean(),
  eventStart: z.string().nullable(),
  eventEnd: z.string().nullable(),
  location: z.string(),
  pollOptions: z.array(z.object({ label: z.string() })),
  pollClosesAt: z.string().nullable(),
});

export type PostValues = z.infer<typeof postValuesSchema>;

const EMPTY_POST_VALUES: PostValues = {
  type: 'update',
  body: '',
  imageUrl: null,
  pinned: false,
  requiresConfirmation: false,
  eventStart: null,
  eventEnd: null,
  location: '',
  pollOptions: [{ label: '' }, { label: '' }],
  pollClosesAt: null,
};

/** The picker would suggest the next full hour, and a poll that has closed cannot be reopened. */
export function createInitialValues(): PostValues {
  const closeTime = dayjs().add(DEFAULT_POLL_DAYS, 'day').hour(DEFAULT_POLL_CLOSE_HOUR);
  return { ...EMPTY_POST_VALUES, pollClosesAt: closeTime.startOf('hour').toISOString() };
}

type ReportIssue = (message: string, ...path: (string | number)[]) => void;

function isNewPastTime(time: string, savedTime: string | null): boolean {
  return time !== savedTime && Date.parse(time) <= Date.now();
}

function checkEvent(values: PostValues, savedValues: PostValues, reportIssue: ReportIssue) {
  const { eventStart, eventEnd, location } = values;
  if (!eventStart) {
    reportIssue('Choose when the event starts.', 'eventStart');
  }
  if (!eventEnd) {
    reportIssue('Choose when the event ends.', 'eventEnd');
  } else if (eventStart && Date.parse(eventEnd) <= Date.parse(eventStart)) {
    reportIssue('The event must end after it starts.', 'eventEnd');
  } else if (isNewPastTime(eventEnd, savedValues.eventEnd)) {
    reportIssue('Choose a time in the future.', 'eventEnd');
  }
  if (location.trim() === '') {
    reportIssue('Say where the event is.', 'location');
  }
}

function checkPoll(values: PostValues, savedValues: PostValues, reportIssue: ReportIssue) {
  const labels = values.pollOptions.map(({ label }) => label.trim().toLowerCase());
  labels.forEach((label, index) => {
    if (label === '') {
      reportIssue('Enter this option.', 'pollOptions', index, 'label');
    } else if (labels.indexOf(label) < index) {
      reportIssue('Each option must be different.', 'pollOptions', index, 'label');
    }
  });
  if (!values.pollClosesAt) {
    reportIssue('Choose when voting closes.', 'pollClosesAt');
  } else if (isNewPastTime(values.pollClosesAt, savedValues.pollClosesAt)) {
    reportIssue('Choose a time in the future.', 'pollClosesAt');
  }
}

/** A time that equals the one in `savedValues` may be in the past. */
export function createPostSchema(savedValues = EMPTY_POST_VALUES) {
  return postValuesSchema
    .extend({
      body: z
        .string()
        .trim()
        .min(1, 'Write something first.')
        .max(MAX_BODY_LENGTH, 'Keep it to 5,000 characters or fewer.'),
      imageUrl: mediaUrlSchema.nullable(),
    })
    .superRefine((values, context) => {
      const reportIssue: ReportIssue = (message, ...path) =>
        context.addIssue({ code: 'custom', message, path });
      if (values.type === 'event') {
        checkEvent(values, savedValues, reportIssue);
      } else if (values.type === 'poll') {
        checkPoll(values, savedValues, reportIssue);
      }
    });
}

/** The end that keeps the event's length when it starts at `newStart`. A new event lasts an hour. */
export function shiftEventEnd(
  { eventStart, eventEnd }: Pick<PostValues, 'eventStart' | 'eventEnd'>,
  newStart: string,
): string {
  const minuteCount = eventEnd ? dayjs(eventEnd).diff(eventStart ?? newStart, 'minute') : 0;
  return dayjs(newStart)
    .add(minuteCount > 0 ? minuteCount : DEFAULT_EVENT_MINUTES, 'minute')
    .toISOString();
}

export function getPostValues(post: Post): PostValues {
  return postValuesSchema.parse({
    ...post,
    location: post.location ?? '',
    requiresConfirmation: Boolean(post.mustRead),
  });
}

/** The request fields that the post's type takes. */
export function getContentFields(values: PostValues) {
  const { type, body, imageUrl, eventStart, eventEnd, location, pollClosesAt } = values;
  const pollOptions = values.pollOptions.map(({ label }) => label);
  return {
    body,
    imageUrl,
    ...(type === 'announcement' && { requiresConfirmation: values.requiresConfirmation }),
    ...(type === 'event' && { eventStart, eventEnd, location }),
    ...(type === 'poll' && { pollOptions, pollClosesAt }),
  } satisfies Schemas['UpdatePostRequest'];
}
