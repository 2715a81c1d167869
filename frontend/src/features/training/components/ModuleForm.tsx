import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';

import { finishForm } from '@/components/finishForm';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { FormFileField } from '@/features/media/components/FormFileField';
import { FormVideoFields } from '@/features/media/components/FormVideoFields';

import { useSaveModule } from '../adminQueries';
import { TRAINING_ERROR_MESSAGES } from '../errorMessages';
import { moduleSchema, toModuleRequest, type ModuleValues } from '../forms';
import { QuestionFields } from './QuestionFields';

type ModuleFormProps = {
  title: string;
  courseId: string;
  moduleId: string;
  defaultValues: ModuleValues;
  /** Stands for the name of the file that the module already has. */
  fileDescription?: string;
};

export function ModuleForm(props: ModuleFormProps) {
  const { title, courseId, moduleId, defaultValues, fileDescription } = props;
  const form = useForm({ resolver: zodResolver(moduleSchema), defaultValues });
  const saveModule = useSaveModule(courseId, moduleId);
  const { kind } = defaultValues;

  return (
    <FormScreen
      title={title}
      form={form}
      mutation={saveModule}
      errorMessages={TRAINING_ERROR_MESSAGES}
      submitLabel="Save module"
      onSubmit={(values) =>
        saveModule.mutate(toModuleRequest(values), { onSuccess: () => finishForm('Module saved') })
      }
    >
      <FormTextField control={form.control} name="title" label="Title" />
      {kind === 'video' && (
        <FormProvider {...form}>
          <FormVideoFields initialFileName={fileDescription} />
        </FormProvider>
      )}
      {kind === 'document' && (
        <FormFileField
          control={form.control}
          name="mediaUrl"
          label="PDF"
          hint="Up to 50 MB. Done when the learner reaches the last page."
          mimeTypes={['application/pdf']}
          initialFileName={fileDescription}
        />
      )}
      {kind === 'quiz' && <QuestionFields control={form.control} />}
    </FormScreen>
  );
}
