import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Column } from '@/components/Column';
import type { FormFieldProps } from '@/components/formField';
import { PickerField } from '@/components/PickerField';

import { personSchema, type Person } from '../people';
import type { PersonPickerProps } from '../usePersonPicker';
import { PersonSheet } from './PersonSheet';

type PeopleFieldProps = Pick<PersonPickerProps, 'filters' | 'excludedIds'> & {
  label: string;
  hint?: string;
};

export function FormPeopleField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...pickerProps
}: FormFieldProps<Values, Person[], Output> & PeopleFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const people: Person[] = field.value;
  const selectedIds = people.map(({ id }) => id);
  const [isOpen, setIsOpen] = useState(false);

  function togglePerson(person: Person) {
    field.onChange(
      selectedIds.includes(person.id)
        ? people.filter(({ id }) => id !== person.id)
        : [...people, personSchema.parse(person)],
    );
  }

  return (
    <Column gap="sm">
      <PickerField
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        placeholder="Choose people"
        icon="user-plus"
        valueText={people.length > 0 ? `${people.length} selected` : undefined}
        onPress={() => setIsOpen(true)}
      />
      {people.length > 0 && (
        <ChipRow wrap>
          {people.map((person) => (
            <Chip
              key={person.id}
              label={person.name}
              accessibilityLabel={`Remove ${person.name}`}
              icon="x"
              onPress={() => togglePerson(person)}
            />
          ))}
        </ChipRow>
      )}
      <PersonSheet
        {...pickerProps}
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        selectedIds={selectedIds}
        onSelect={togglePerson}
      />
    </Column>
  );
}
