import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing, type Accent } from '@/theme/tokens';

import { formatPercent } from '../labels';

type PercentRowProps = {
  title: string;
  caption: string;
  percent: number | null;
  tone: Accent;
  /** Adds the padding of a row in a grouped list. */
  isInset?: boolean;
  onPress: () => void;
};

export function PercentRow({ title, caption, percent, tone, isInset, onPress }: PercentRowProps) {
  return (
    <Touchable
      accessibilityLabel={`${title}, ${formatPercent(percent)}, ${caption}`}
      onPress={onPress}
      style={[styles.row, isInset && styles.inset]}
    >
      <Row gap="md">
        <Text variant="bodySmall" numberOfLines={2} flex>
          {title}
        </Text>
        <Text variant="label" isTabular>
          {formatPercent(percent)}
        </Text>
      </Row>
      <ProgressBar percent={percent ?? 0} accessibilityLabel={title} tone={tone} />
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingBottom: spacing.xs },
  inset: { padding: sizes.cardPadding, paddingBottom: spacing.lg },
});
