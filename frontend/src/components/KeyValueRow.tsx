import { StyleSheet } from 'react-native';

import { sizes, spacing, type Tone } from '@/theme/tokens';

import { Row } from './Row';
import { Text } from './Text';

type KeyValueRowProps = { label: string; value: string; tone?: Tone };

/** A read-only fact, as a row of a ListGroup. */
export function KeyValueRow({ label, value, tone }: KeyValueRowProps) {
  return (
    <Row accessible gap="lg" align="flex-start" style={styles.row}>
      <Text variant="bodySmall" tone="muted" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodySmall" weight="medium" tone={tone} align="right" flex selectable>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.lg },
  label: { maxWidth: '50%' },
});
