import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';

type MoveButtonsProps = {
  /** Names the item to a screen reader. */
  name: string;
  index: number;
  count: number;
  disabled?: boolean;
  onMove: (index: number) => void;
};

export function MoveButtons({ name, index, count, disabled = false, onMove }: MoveButtonsProps) {
  return (
    <Row>
      <IconButton
        icon="arrow-up"
        variant="plain"
        accessibilityLabel={`Move ${name} up`}
        disabled={disabled || index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        variant="plain"
        accessibilityLabel={`Move ${name} down`}
        disabled={disabled || index === count - 1}
        onPress={() => onMove(index + 1)}
      />
    </Row>
  );
}
