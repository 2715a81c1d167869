import { useController, type FieldValues } from 'react-hook-form';

import type { FormFieldProps } from './formField';
import { SelectField, type SelectFieldProps } from './SelectField';

type OptionValue = string | number | null;

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...selectProps
}: FormFieldProps<Values, OptionValue | undefined, Output> &
  Omit<SelectFieldProps<OptionValue>, 'value' | 'onChange' | 'error'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...selectProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
