import { useController, type FieldValues } from 'react-hook-form';

import type { FormFieldProps } from './formField';
import { Switch, type SwitchProps } from './Switch';

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...switchProps
}: FormFieldProps<Values, boolean | undefined, Output> & Omit<SwitchProps, 'value' | 'onChange'>) {
  const { field } = useController({ control, name });
  return <Switch {...switchProps} value={Boolean(field.value)} onChange={field.onChange} />;
}
