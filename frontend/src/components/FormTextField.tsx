import { useController, type FieldValues } from 'react-hook-form';

import type { FormFieldProps } from './formField';
import { TextField, type TextFieldProps } from './TextField';

export type BoundTextFieldProps = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormFieldProps<Values, string | null | undefined, Output> & BoundTextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
