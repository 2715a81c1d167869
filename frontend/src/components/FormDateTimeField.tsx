import { useController, type FieldValues } from 'react-hook-form';

import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';
import type { FormFieldProps } from './formField';

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, string | null | undefined, Output> &
  Omit<DateTimeFieldProps, 'value' | 'onChange' | 'error'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
