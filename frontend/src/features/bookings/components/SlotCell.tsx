import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { accents, colors, radii, sizes, spacing, type Tone } from '@/theme/tokens';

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

function describeUnavailableSlot({ booking }: Slot): { text: string; tone: Tone } {
  if (!booking) {
    return { text: 'Past', tone: 'muted' };
  }
  if (booking.isMine) {
    return { text: 'Your booking', tone: 'success' };
  }
  return { text: booking.ownerName ? `Booked by ${booking.ownerName}` : 'Booked', tone: 'neutral' };
}

type UnavailableSlotCellProps = { slot: Slot; timeText: string; action: ReactNode };

export function UnavailableSlotCell({ slot, timeText, action }: UnavailableSlotCellProps) {
  const { text, tone } = describeUnavailableSlot(slot);
  const isMine = slot.booking?.isMine;
  return (
    <View style={[styles.cell, isMine && styles.ownCell]}>
      {slot.booking && !isMine && <HatchPattern />}
      <Row>
        <Text
          variant={slot.booking ? 'bodySmall' : 'caption'}
          tone={tone}
          accessibilityLabel={`${timeText}, ${text}`}
          numberOfLines={1}
          flex
          style={styles.caption}
        >
          {text}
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
