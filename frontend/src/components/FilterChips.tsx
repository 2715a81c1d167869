import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { Option } from './option';

type FilterChipsProps<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  wrap?: boolean;
};

/** A single choice among more options than a SegmentedControl can hold. */
export function FilterChips<Value>({ options, value, onChange, wrap }: FilterChipsProps<Value>) {
  return (
    <ChipRow wrap={wrap}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
