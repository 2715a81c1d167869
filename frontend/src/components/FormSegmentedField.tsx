import { useController, type FieldValues } from 'react-hook-form';

import { Field } from './Field';
import type { FormFieldProps } from './formField';
import type { Option } from './option';
import { SegmentedControl } from './SegmentedControl';

type SegmentedFieldProps = {
  label: string;
  hint?: string;
  options: readonly Option<string | number>[];
  disabled?: boolean;
};

export function FormSegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...controlProps
}: FormFieldProps<Values, string | number, Output> & SegmentedFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl
        {...controlProps}
        accessibilityLabel={label}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
