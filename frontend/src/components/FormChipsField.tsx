import { useController, type FieldValues } from 'react-hook-form';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { Field } from './Field';
import type { FormFieldProps } from './formField';
import type { Option } from './option';

type OptionValue = string | number;
type ChipsFieldProps = { label: string; hint?: string; options: readonly Option<OptionValue>[] };

/** A multiple choice, held as an array of the selected option values. */
export function FormChipsField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: FormFieldProps<Values, OptionValue[], Output> & ChipsFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: OptionValue[] = field.value;

  function toggleValue(value: OptionValue) {
    field.onChange(
      selectedValues.includes(value)
        ? selectedValues.filter((selectedValue) => selectedValue !== value)
        : [...selectedValues, value],
    );
  }

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <ChipRow wrap>
        {options.map(({ value, label, icon }) => {
          const isSelected = selectedValues.includes(value);
          return (
            <Chip
              key={value}
              label={label}
              icon={isSelected ? 'check' : icon}
              isSelected={isSelected}
              onPress={() => toggleValue(value)}
            />
          );
        })}
      </ChipRow>
    </Field>
  );
}
