import { useState } from 'react';

import { Chip } from './Chip';
import type { IconName } from './Icon';
import type { Option } from './option';
import { SelectSheet } from './SelectSheet';

type FilterSelectChipProps<Value> = {
  title: string;
  allLabel: string;
  icon: IconName;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

/** A filter whose options open in a sheet. `allLabel` stands for no filter. */
export function FilterSelectChip<Value extends string>({
  title,
  allLabel,
  icon,
  options,
  value,
  onChange,
}: FilterSelectChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? allLabel;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        icon={icon}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[{ value: undefined, label: allLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
