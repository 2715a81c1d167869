import type { Option } from './option';
import { MAX_UNSEARCHED_OPTION_COUNT, OptionList } from './OptionList';
import { Sheet, type SheetProps } from './Sheet';

type SelectSheetProps<Value> = Omit<SheetProps, 'children' | 'isTall'> & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export function SelectSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: SelectSheetProps<Value>) {
  return (
    <Sheet {...sheetProps} isTall={options.length > MAX_UNSEARCHED_OPTION_COUNT}>
      <OptionList
        options={options}
        value={value}
        onChange={(selectedValue) => {
          sheetProps.onClose();
          onChange(selectedValue);
        }}
      />
    </Sheet>
  );
}
