import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { formatCapacity, SPACE_ICONS } from '../labels';
import { describeAvailability, getOccupancyLevel, OCCUPANCY_LEVELS } from '../occupancy';
import type { Slot } from '../slots';
import type { Space } from '../spaceQueries';
import { IconCaption } from './IconCaption';
import { OccupancyBar } from './OccupancyBar';

type SpaceTileProps = { space: Space; slots: Slot[]; timeZone: string; onPress: () => void };

export function SpaceTile({ space, slots, timeZone, onPress }: SpaceTileProps) {
  const level = OCCUPANCY_LEVELS[getOccupancyLevel(slots)];
  const tone = slots.every((slot) => slot.isPast) ? 'neutral' : level.tone;
  const capacity = formatCapacity(space);
  const availability = describeAvailability(space, slots, timeZone);

  return (
    <Card
      variant="tinted"
      tone={tone}
      isPadded={false}
      accessibilityLabel={[space.name, capacity, level.label, availability].join(', ')}
      onPress={onPress}
      style={styles.tile}
    >
      <Column gap="xxs">
        <Text variant="label" numberOfLines={2}>
          {space.name}
        </Text>
        <IconCaption icon={SPACE_ICONS[space.kind]} text={capacity} />
      </Column>
      <Column gap="sm">
        <OccupancyBar slots={slots} tone={tone} />
        <Column>
          <Text variant="caption" weight="semibold" tone={tone}>
            {level.label}
          </Text>
          <Text variant="caption" tone="muted">
            {availability}
          </Text>
        </Column>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 148,
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
});
