import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FormFieldProps } from '@/components/formField';
import { PickerField } from '@/components/PickerField';

import { personSchema, type Person } from '../people';
import type { PersonPickerProps } from '../usePersonPicker';
import { PersonSheet } from './PersonSheet';

export type PersonFieldProps = Pick<PersonPickerProps, 'filters' | 'excludedIds'> & {
  label: string;
  hint?: string;
};

export function FormPersonField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...pickerProps
}: FormFieldProps<Values, Person | null, Output> & PersonFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const person: Person | null = field.value;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        placeholder="Choose a person"
        icon="user"
        valueText={person?.name}
        onPress={() => setIsOpen(true)}
      />
      <PersonSheet
        {...pickerProps}
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={(profile) => field.onChange(personSchema.parse(profile))}
      />
    </>
  );
}
