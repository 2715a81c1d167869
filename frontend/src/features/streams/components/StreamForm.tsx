import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import { useForm } from 'react-hook-form';

import { FormDateTimeField } from '@/components/FormDateTimeField';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { FormUrlField } from '@/components/FormUrlField';

import type { Stream } from '../queries';
import { createStreamSchema, MAX_DESCRIPTION_LENGTH, type StreamValues } from '../streamForm';

type StreamFormProps = {
  stream?: Stream;
  mutation: { isPending: boolean; error: Error | null };
  onSubmit: (values: StreamValues) => void;
};

export function StreamForm({ stream, mutation, onSubmit }: StreamFormProps) {
  const liveUrl = stream?.liveUrl ?? '';
  const form = useForm({
    resolver: zodResolver(createStreamSchema(liveUrl)),
    defaultValues: {
      title: stream?.title ?? '',
      description: stream?.description ?? '',
      tags: stream?.tags.join(', ') ?? '',
      scheduledAt: stream?.scheduledAt ?? dayjs().add(1, 'hour').startOf('hour').toISOString(),
      liveUrl,
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={stream ? 'Edit stream' : 'New stream'}
      form={form}
      mutation={mutation}
      submitLabel={stream ? 'Save' : 'Schedule'}
      onSubmit={onSubmit}
    >
      <FormTextField control={control} name="title" label="Title" />
      <FormDateTimeField control={control} name="scheduledAt" label="Starts" mode="datetime" />
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        multiline
        lineCount={3}
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
      <FormTextField
        control={control}
        name="tags"
        label="Tags (optional)"
        hint="Separate tags with commas."
        autoCapitalize="none"
      />
      {!stream?.recordingUrl && (
        <FormUrlField
          control={control}
          name="liveUrl"
          label="Live URL"
          hint="Needed to go live: the link from your streaming server that ends in .m3u8."
        />
      )}
    </FormScreen>
  );
}
