import { useController, type FieldValues } from 'react-hook-form';

import type { FormFieldProps } from './formField';
import type { BoundTextFieldProps } from './FormTextField';
import { TextField } from './TextField';

const MAX_DIGIT_COUNT = 9;

/** Holds a non-negative integer, or null while empty. An edit with other characters is ignored. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormFieldProps<Values, number | null | undefined, Output> & BoundTextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  function changeText(text: string) {
    if (/^\d*$/.test(text)) {
      onChange(text === '' ? null : Number(text));
    }
  }

  return (
    <TextField
      inputMode="numeric"
      maxLength={MAX_DIGIT_COUNT}
      {...textFieldProps}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={changeText}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
