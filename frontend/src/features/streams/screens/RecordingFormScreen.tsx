import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { FormProvider, useForm } from 'react-hook-form';

import { finishForm } from '@/components/finishForm';
import { FormScreen } from '@/components/FormScreen';
import { Notice } from '@/components/Notice';
import { QueryFormLoader } from '@/components/QueryFormLoader';
import { FormVideoFields } from '@/features/media/components/FormVideoFields';
import { getChosenUrl } from '@/features/media/fileOrLink';
import {
  getVideoFieldValues,
  validateChosenVideo,
  videoFieldSchema,
} from '@/features/media/videoField';

import { usePublishRecording } from '../adminQueries';
import { STREAM_ERROR_MESSAGES } from '../errorMessages';
import { useStream, type Stream } from '../queries';

const recordingSchema = videoFieldSchema
  .superRefine(validateChosenVideo)
  .transform((values) => ({ recordingUrl: getChosenUrl(values) }));

function RecordingForm({ stream }: { stream: Stream }) {
  const publishRecording = usePublishRecording(stream.id);
  const form = useForm({
    resolver: zodResolver(recordingSchema),
    defaultValues: getVideoFieldValues(stream.recordingUrl, stream.durationSec),
  });

  return (
    <FormScreen
      title="Recording"
      subtitle={stream.title}
      form={form}
      mutation={publishRecording}
      errorMessages={STREAM_ERROR_MESSAGES}
      submitLabel="Publish"
      onSubmit={(values) =>
        publishRecording.mutate(values, { onSuccess: () => finishForm('Recording published') })
      }
    >
      <FormProvider {...form}>
        <FormVideoFields initialFileName="Published recording" />
      </FormProvider>
      <Notice message="Everyone at the brokerage can watch a published recording and search its transcript." />
    </FormScreen>
  );
}

export function RecordingFormScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryFormLoader title="Recording" query={useStream(id)}>
      {(stream) => <RecordingForm stream={stream} />}
    </QueryFormLoader>
  );
}
