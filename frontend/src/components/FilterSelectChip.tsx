import type { Option } from './option';
import { SelectChip, type SelectChipProps } from './SelectChip';

type FilterSelectChipProps<Value> = Omit<
  SelectChipProps<Value | undefined>,
  'options' | 'isSelected'
> & { allLabel: string; options: readonly Option<Value>[] };

/** A filter whose options open in a sheet. `allLabel` stands for no filter. */
export function FilterSelectChip<Value extends string>({
  allLabel,
  options,
  ...chipProps
}: FilterSelectChipProps<Value>) {
  return (
    <SelectChip
      {...chipProps}
      options={[{ value: undefined, label: allLabel }, ...options]}
      isSelected={chipProps.value !== undefined}
    />
  );
}
