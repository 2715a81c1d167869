import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/tokens';

import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

type StatTileProps = {
  label: string;
  value: string;
  caption?: string;
  captionTone?: Tone;
  onPress?: () => void;
};

/** Shares the width of a `<Row gap="md" align="stretch">` equally with its siblings. */
export function StatTile({ label, value, caption, captionTone = 'muted', onPress }: StatTileProps) {
  const accessibilityLabel = [label, value, caption].filter(Boolean).join(', ');
  const pressProps = onPress ? { onPress, accessibilityLabel } : {};
  return (
    <Card {...pressProps} gap="xs" style={styles.tile}>
      <Row>
        <Text variant="caption" tone="muted" flex>
          {label}
        </Text>
        {onPress && <Icon name="chevron-right" size="xs" tone="muted" />}
      </Row>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit isTabular>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" tone={captionTone}>
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
