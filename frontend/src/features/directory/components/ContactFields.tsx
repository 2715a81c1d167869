import { useFormContext } from 'react-hook-form';
import type { z } from 'zod';

import { FormTextField } from '@/components/FormTextField';

import type { contactSchema } from '../profileForm';

/** The fields of `contactSchema`, inside a FormProvider. */
export function ContactFields() {
  const { control } = useFormContext<z.input<typeof contactSchema>>();
  return (
    <>
      <FormTextField control={control} name="name" label="Full name" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="title"
        label="Job title"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        placeholder="Optional"
        inputMode="tel"
      />
    </>
  );
}
