import { useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useRefreshControl } from '@/components/useRefreshControl';
import { formatClockTime, formatTimeRange } from '@/lib/dates';
import { sizes, spacing } from '@/theme/tokens';

import type { ScheduledBooking, SlotRange } from '../queries';
import { canExtendTo, isSameInstant, isSlotFree, rangesOverlap, type Slot } from '../slots';
import { FreeSlotCell, UnavailableSlotCell } from './SlotCell';

export const TIME_COLUMN_WIDTH = 62;

type SlotTimelineProps = {
  slots: Slot[];
  now: number;
  timeZone: string;
  selection: SlotRange | undefined;
  onPressSlot: (slot: Slot) => void;
  onRefresh: () => Promise<unknown>;
  /** Sits in the first slot of each booking. */
  renderBookingAction: (booking: ScheduledBooking) => ReactNode;
};

/** Opens scrolled to the selection, or else to the slot now running. */
export function SlotTimeline({
  slots,
  now,
  timeZone,
  selection,
  onPressSlot,
  onRefresh,
  renderBookingAction,
}: SlotTimelineProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const refreshControl = useRefreshControl(onRefresh);
  const timeColumnWidth = TIME_COLUMN_WIDTH * useWindowDimensions().fontScale;
  // Time zone conversion is slow, and each tap renders every row.
  const rows = useMemo(
    () =>
      slots.map((slot) => ({
        slot,
        startText: formatClockTime(slot.start, timeZone),
        endText: formatClockTime(slot.end, timeZone),
      })),
    [slots, timeZone],
  );
  const isSelected = (slot: Slot) => selection !== undefined && rangesOverlap(slot, selection);
  const initialSlot = slots.find(isSelected) ?? slots.find((slot) => !slot.isPast);

  function scrollToRowOnce({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      scrollViewRef.current?.scrollTo({ y: Math.max(layout.y - spacing.xl, 0), animated: false });
    }
  }

  function getFreeSlotCaption(slot: Slot, endText: string) {
    if (!selection) {
      return undefined;
    }
    if (isSameInstant(slot.start, selection.start)) {
      return formatTimeRange(selection.start, selection.end, timeZone);
    }
    return !isSelected(slot) && canExtendTo(slots, selection, slot)
      ? `Until ${endText}`
      : undefined;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      {rows.map(({ slot, startText, endText }) => {
        const timeText = `${startText} to ${endText}`;
        const isRunning = !slot.isPast && Date.parse(slot.start) <= now;
        const startsBooking = slot.booking && isSameInstant(slot.booking.start, slot.start);
        return (
          <Row
            key={slot.start}
            gap="md"
            onLayout={slot === initialSlot ? scrollToRowOnce : undefined}
          >
            <Text
              aria-hidden
              variant="caption"
              tone={isRunning ? 'default' : 'muted'}
              weight={isRunning ? 'semibold' : 'regular'}
              align="right"
              style={{ width: timeColumnWidth }}
            >
              {isRunning ? 'Now' : startText.replace(/:30 .*/, ':30')}
            </Text>
            {isSlotFree(slot) ? (
              <FreeSlotCell
                timeText={timeText}
                caption={getFreeSlotCaption(slot, endText)}
                isSelected={isSelected(slot)}
                onPress={() => onPressSlot(slot)}
              />
            ) : (
              <UnavailableSlotCell
                slot={slot}
                timeText={timeText}
                action={startsBooking && slot.booking ? renderBookingAction(slot.booking) : null}
              />
            )}
          </Row>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.lg },
});
