import { useWatch, type Control } from 'react-hook-form';

import { FormDateTimeField } from '@/components/FormDateTimeField';
import { FormSwitch } from '@/components/FormSwitch';
import { FormTextField } from '@/components/FormTextField';
import { MUST_READ_SWITCH } from '@/features/confirmations/mustReadSwitch';
import { FormImageField } from '@/features/media/components/FormImageField';

import { MAX_BODY_LENGTH, type PostValues } from '../postForm';
import { EventFields } from './EventFields';
import { PollOptionFields } from './PollOptionFields';

const BODY_FIELDS = {
  update: { label: 'Message', placeholder: 'What’s new?', lineCount: 6 },
  announcement: { label: 'Message', placeholder: 'What does everyone need to know?', lineCount: 6 },
  event: { label: 'Event', placeholder: 'Name on the first line, details below', lineCount: 4 },
  poll: { label: 'Question', placeholder: 'What do you want to ask?', lineCount: 2 },
} as const;

interface PostFieldsProps {
  control: Control<PostValues>;
  /** Hides the question and options of a poll that has votes. */
  isPollLocked?: boolean;
}

export function PostFields({ control, isPollLocked = false }: PostFieldsProps) {
  const type = useWatch({ control, name: 'type' });

  return (
    <>
      {!isPollLocked && (
        <FormTextField
          {...BODY_FIELDS[type]}
          control={control}
          name="body"
          multiline
          characterLimit={MAX_BODY_LENGTH}
        />
      )}
      {type === 'event' && <EventFields control={control} />}
      {type === 'poll' && !isPollLocked && <PollOptionFields control={control} />}
      {type === 'poll' && (
        <FormDateTimeField
          control={control}
          name="pollClosesAt"
          label="Voting closes"
          mode="datetime"
        />
      )}
      <FormImageField control={control} name="imageUrl" label="Photo (optional)" />
      {type === 'announcement' && <FormSwitch control={control} {...MUST_READ_SWITCH} />}
    </>
  );
}
