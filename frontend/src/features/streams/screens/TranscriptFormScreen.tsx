import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { finishForm } from '@/components/finishForm';
import { FormScreen } from '@/components/FormScreen';
import { FormSegmentedField } from '@/components/FormSegmentedField';
import { FormTextField } from '@/components/FormTextField';
import { Notice } from '@/components/Notice';
import { PickerField } from '@/components/PickerField';
import { showErrorToast } from '@/components/ToastHost';
import { pickFile, type PickedFile } from '@/features/media/pickers';

import { useSaveTranscript } from '../adminQueries';
import { STREAM_ERROR_MESSAGES } from '../errorMessages';
import { useStream } from '../queries';

const SOURCE_OPTIONS = [
  { value: 'file', label: 'Upload a file' },
  { value: 'text', label: 'Paste text' },
] as const;

const transcriptSchema = z
  .object({
    source: z.enum(['file', 'text']),
    file: z.custom<PickedFile | null>(),
    pastedText: z.string().trim(),
  })
  .refine(({ source, file }) => source !== 'file' || file, {
    path: ['file'],
    error: 'Choose a file.',
  })
  .refine(({ source, pastedText }) => source !== 'text' || pastedText, {
    path: ['pastedText'],
    error: 'Paste the transcript.',
  })
  .transform(({ source, file, pastedText }) => ({
    content: source === 'file' && file ? file : pastedText,
  }));

function chooseFile(onChange: (file: PickedFile) => void) {
  // Phones report no consistent MIME type for .vtt and .srt, so the picker is not filtered.
  pickFile().then((file) => file && onChange(file), showErrorToast);
}

export function TranscriptFormScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const stream = useStream(id).data;
  const saveTranscript = useSaveTranscript(id);
  const form = useForm({
    resolver: zodResolver(transcriptSchema),
    defaultValues: { source: 'file', file: null, pastedText: '' },
  });
  const { control } = form;
  const source = useWatch({ control, name: 'source' });

  return (
    <FormScreen
      title="Transcript"
      subtitle={stream?.title}
      form={form}
      mutation={saveTranscript}
      errorMessages={STREAM_ERROR_MESSAGES}
      submitLabel="Save"
      onSubmit={({ content }) =>
        saveTranscript.mutate(content, { onSuccess: () => finishForm('Transcript saved') })
      }
    >
      <FormSegmentedField control={control} name="source" label="Source" options={SOURCE_OPTIONS} />
      {source === 'file' ? (
        <Controller
          control={control}
          name="file"
          render={({ field, fieldState }) => (
            <PickerField
              label="Transcript file"
              hint="A .vtt or .srt file, as Zoom, Teams or YouTube exports it."
              error={fieldState.error?.message}
              icon="upload"
              placeholder="Choose a file"
              valueText={field.value?.fileName}
              onPress={() => chooseFile(field.onChange)}
            />
          )}
        />
      ) : (
        <FormTextField
          control={control}
          name="pastedText"
          label="Transcript text"
          hint="Start a line with its time, like [12:30], to let people play from there."
          multiline
          lineCount={10}
          autoCorrect={false}
        />
      )}
      {Boolean(stream?.transcriptLineCount) && (
        <Notice tone="warning" message="Saving replaces the current transcript." />
      )}
    </FormScreen>
  );
}
