import { Column } from '@/components/Column';
import { SegmentedControl } from '@/components/SegmentedControl';

import { formatFloor } from '../labels';
import { ToolbarChip } from './ToolbarChip';

const MAX_SEGMENT_COUNT = 2;

type FloorPickerProps = { floors: string[]; value: string; onChange: (floor: string) => void };

export function FloorPicker({ floors, ...pickerProps }: FloorPickerProps) {
  const options = floors.map((floor) => ({ value: floor, label: formatFloor(floor) }));
  if (floors.length > MAX_SEGMENT_COUNT) {
    return <ToolbarChip title="Floor" icon="layers" options={options} {...pickerProps} />;
  }
  return (
    <Column flex>
      <SegmentedControl accessibilityLabel="Floor" options={options} {...pickerProps} />
    </Column>
  );
}
