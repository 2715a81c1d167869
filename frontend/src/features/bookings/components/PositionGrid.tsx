import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { accents, colors, radii, sizes, spacing } from '@/theme/tokens';

import {
  listColumnIndexes,
  listRowIndexes,
  placementsOverlap,
  type GridPlacement,
} from '../floorPlan';
import type { Space } from '../spaceQueries';

const MIN_COLUMN_COUNT = 4;
const MIN_ROW_COUNT = 3;

type PositionGridProps = {
  /** The other spaces on the floor. */
  spaces: Space[];
  value: GridPlacement;
  onChange: (cell: { gridX: number; gridY: number }) => void;
};

export function PositionGrid({ spaces, value, onChange }: PositionGridProps) {
  const columnIndexes = listColumnIndexes([...spaces, value], MIN_COLUMN_COUNT);
  const rowIndexes = listRowIndexes([...spaces, value], MIN_ROW_COUNT);

  function renderCell(gridX: number, gridY: number) {
    const cell = { gridX, gridY, gridWidth: 1 };
    const occupant = spaces.find((space) => placementsOverlap(space, cell));
    const isSelected = placementsOverlap(value, cell);
    const position = `Row ${gridY + 1}, column ${gridX + 1}`;
    if (occupant) {
      return (
        <View
          key={gridX}
          style={[styles.cell, styles.occupiedCell, isSelected && styles.conflictingCell]}
        >
          <Text
            variant="micro"
            tone="neutral"
            align="center"
            numberOfLines={2}
            accessibilityLabel={`${position}, ${occupant.name}`}
          >
            {occupant.name}
          </Text>
        </View>
      );
    }
    return (
      <Touchable
        key={gridX}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={position}
        haptic="selection"
        onPress={() => onChange({ gridX, gridY })}
        style={[styles.cell, isSelected && styles.selectedCell]}
      >
        <Icon
          name={isSelected ? 'check' : 'plus'}
          size="sm"
          tone={isSelected ? 'primary' : 'muted'}
        />
      </Touchable>
    );
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel="Position"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grid}
    >
      {rowIndexes.map((gridY) => (
        <Row key={gridY} gap="sm" align="stretch">
          {columnIndexes.map((gridX) => renderCell(gridX, gridY))}
        </Row>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, flexDirection: 'column', gap: spacing.sm },
  cell: {
    flexGrow: 1,
    width: 72,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  occupiedCell: { borderStyle: 'solid', backgroundColor: colors.surfaceVariant },
  conflictingCell: { borderColor: colors.error },
  selectedCell: {
    borderStyle: 'solid',
    borderColor: colors.primary,
    backgroundColor: accents.primary.container,
  },
});
