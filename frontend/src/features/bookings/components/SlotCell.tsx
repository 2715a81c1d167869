import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { accents, colors, radii, sizes, spacing } from '@/theme/tokens';

import type { Slot } from '../slots';
import { HatchPattern } from './HatchPattern';

type FreeSlotCellProps = {
  timeText: string;
  caption: string | undefined;
  isSelected: boolean;
  onPress: () => void;
};

export function FreeSlotCell({ timeText, caption, isSelected, onPress }: FreeSlotCellProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={timeText}
      haptic="selection"
      onPress={onPress}
      style={[styles.cell, styles.freeCell, isSelected && styles.selectedCell]}
    >
      <Text
        variant={isSelected ? 'label' : 'caption'}
        tone={isSelected ? 'primary' : 'muted'}
        style={styles.caption}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

function describeUnavailableSlot({ booking }: Slot): string {
  if (!booking) {
    return 'Past';
  }
  if (booking.isMine) {
    return 'Your booking';
  }
  return booking.ownerName ? `Booked by ${booking.ownerName}` : 'Booked';
}

type UnavailableSlotCellProps = { slot: Slot; timeText: string; action: ReactNode };

export function UnavailableSlotCell({ slot, timeText, action }: UnavailableSlotCellProps) {
  const description = describeUnavailableSlot(slot);
  const isMine = slot.booking?.isMine;
  return (
    <View style={[styles.cell, isMine && styles.ownCell]}>
      {slot.booking && !isMine && <HatchPattern />}
      <Row>
        <Text
          variant={slot.booking ? 'bodySmall' : 'caption'}
          tone={isMine ? 'success' : 'muted'}
          accessibilityLabel={`${timeText}, ${description}`}
          numberOfLines={1}
          flex
          style={styles.caption}
        >
          {description}
        </Text>
        {action}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget + 2 * sizes.border,
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    overflow: 'hidden',
  },
  caption: { paddingHorizontal: spacing.md },
  freeCell: { backgroundColor: colors.field, borderColor: colors.outline },
  selectedCell: { backgroundColor: accents.primary.container, borderColor: colors.primary },
  ownCell: { backgroundColor: accents.success.container, borderColor: accents.success.outline },
});
