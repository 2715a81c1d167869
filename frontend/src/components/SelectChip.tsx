import { useState } from 'react';

import { Chip } from './Chip';
import type { IconName } from './Icon';
import type { Option } from './option';
import { SelectSheet } from './SelectSheet';

export type SelectChipProps<Value> = {
  title: string;
  icon: IconName;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isSelected?: boolean;
};

/** Shows the chosen option and opens the others in a sheet. */
export function SelectChip<Value>({ icon, isSelected, ...sheetProps }: SelectChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        icon={icon}
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
