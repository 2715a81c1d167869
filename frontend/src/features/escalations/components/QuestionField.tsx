import { useFormContext } from 'react-hook-form';

import { FormTextField } from '@/components/FormTextField';

/** Edits `question` of the surrounding FormProvider. */
export function QuestionField() {
  const { control } = useFormContext<{ question: string }>();
  return (
    <FormTextField
      control={control}
      name="question"
      label="Question"
      hint="Make sure it reads well by itself, and take out client details."
      multiline
      lineCount={3}
    />
  );
}
