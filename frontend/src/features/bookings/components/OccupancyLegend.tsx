import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { accents, radii } from '@/theme/tokens';

import { OCCUPANCY_LEVELS } from '../occupancy';

const { free, partlyBusy, full } = OCCUPANCY_LEVELS;

export function OccupancyLegend() {
  return (
    <Row aria-hidden gap="lg" justify="center" padding="xs" wrap>
      {[free, partlyBusy, full].map(({ label, tone }) => (
        <Row key={label} gap="xs">
          <View style={[styles.dot, { backgroundColor: accents[tone].color }]} />
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, borderRadius: radii.pill } });
