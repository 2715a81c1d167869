import type { FieldValues } from 'react-hook-form';

import type { FormFieldProps } from './formField';
import { FormTextField } from './FormTextField';

type UrlFieldProps = { label: string; hint?: string; placeholder?: string };

export function FormUrlField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, string | null | undefined, Output> & UrlFieldProps,
) {
  return (
    <FormTextField
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
