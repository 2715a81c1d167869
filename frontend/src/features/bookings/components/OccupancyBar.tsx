import { StyleSheet, View } from 'react-native';

import { accents, colors, opacities, radii, spacing, type Accent } from '@/theme/tokens';

import type { Slot } from '../slots';

const SLOTS_PER_SEGMENT = 2;

/** One segment for each opening hour. It is decorative: the tile says the same in words. */
export function OccupancyBar({ slots, tone }: { slots: Slot[]; tone: Accent }) {
  const segments = Array.from({ length: Math.ceil(slots.length / SLOTS_PER_SEGMENT) }, (_, index) =>
    slots.slice(index * SLOTS_PER_SEGMENT, (index + 1) * SLOTS_PER_SEGMENT),
  );
  return (
    <View aria-hidden style={styles.bar}>
      {segments.map((segmentSlots, index) => (
        <View key={index} style={[styles.segment, { flex: segmentSlots.length }]}>
          {segmentSlots.map((slot) => (
            <View
              key={slot.start}
              style={[
                styles.slot,
                slot.booking && { backgroundColor: accents[tone].color },
                slot.isPast && styles.pastSlot,
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xxs, height: 6 },
  segment: { flexDirection: 'row', borderRadius: radii.pill, overflow: 'hidden' },
  slot: { flex: 1, backgroundColor: colors.track },
  pastSlot: { opacity: opacities.disabled },
});
