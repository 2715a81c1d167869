import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';

import { finishForm } from '@/components/finishForm';
import { FormScreen } from '@/components/FormScreen';
import { FormSegmentedField } from '@/components/FormSegmentedField';
import { FormUrlField } from '@/components/FormUrlField';
import { Notice } from '@/components/Notice';
import { QueryFormLoader } from '@/components/QueryFormLoader';
import { FormFileField } from '@/features/media/components/FormFileField';
import {
  fileOrLinkSchema,
  getChosenUrl,
  getFileOrLinkValues,
  SOURCE_OPTIONS,
  validateChosenUrl,
} from '@/features/media/fileOrLink';

import { usePublishRecording } from '../adminQueries';
import { STREAM_ERROR_MESSAGES } from '../errorMessages';
import { useStream, type Stream } from '../queries';

const recordingSchema = fileOrLinkSchema
  .superRefine(validateChosenUrl)
  .transform((values) => ({ recordingUrl: getChosenUrl(values) }));

function RecordingForm({ stream }: { stream: Stream }) {
  const publishRecording = usePublishRecording(stream.id);
  const form = useForm({
    resolver: zodResolver(recordingSchema),
    defaultValues: getFileOrLinkValues(stream.recordingUrl),
  });
  const { control } = form;
  const source = useWatch({ control, name: 'source' });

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
      <FormSegmentedField control={control} name="source" label="Source" options={SOURCE_OPTIONS} />
      {source === 'file' ? (
        <FormFileField
          control={control}
          name="mediaUrl"
          label="Video file"
          hint="MP4 or MOV, up to 50 MB. For a longer recording, use a link."
          mimeTypes={['video/mp4', 'video/quicktime']}
          initialFileName="Published recording"
        />
      ) : (
        <FormUrlField
          control={control}
          name="link"
          label="Video link"
          hint="A direct link to an MP4 file or an .m3u8 playlist, not to a Zoom or YouTube page."
        />
      )}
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
