import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a control to a form field. `name` accepts only the paths whose value is a `Value`. */
export type FormFieldProps<Values extends FieldValues, Value, Output = Values> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
};
