import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { accents, applyOpacity, colors, motion, radii, sizes, spacing } from '@/theme/tokens';

interface PollOptionRowProps {
  label: string;
  percent: number;
  isSelected: boolean;
  /** Draws an empty radio button, for a poll that the reader can still answer and has not. */
  isAwaitingVote: boolean;
  /** Without it the row is a read-only result. */
  onSelect?: () => void;
}

export function PollOptionRow({
  label,
  percent,
  isSelected,
  isAwaitingVote,
  onSelect,
}: PollOptionRowProps) {
  const barStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: motion.fadeDuration }),
  }));
  const rowProps = {
    role: 'radio',
    'aria-checked': isSelected,
    accessibilityLabel: `${label}, ${percent}%`,
  } as const;
  const rowStyle = [styles.row, isSelected && styles.selectedRow];
  const content = (
    <>
      <View style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.bar, isSelected && styles.selectedBar, barStyle]} />
      </View>
      {isAwaitingVote && <Icon name="circle" size="sm" tone="muted" />}
      {isSelected && <Icon name="check" size="sm" tone="primary" />}
      <Text variant="bodySmall" weight={isSelected ? 'medium' : undefined} flex>
        {label}
      </Text>
      <Text variant="bodySmall" weight="medium" tone={isSelected ? 'primary' : 'neutral'} isTabular>
        {percent}%
      </Text>
    </>
  );

  // A disabled Touchable is dimmed, and results must stay legible.
  return onSelect ? (
    <Touchable {...rowProps} style={rowStyle} haptic="selection" onPress={onSelect}>
      {content}
    </Touchable>
  ) : (
    <View {...rowProps} style={rowStyle} accessible aria-disabled>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
  selectedRow: { borderColor: accents.primary.outline },
  bar: { flex: 1, backgroundColor: colors.divider },
  selectedBar: { backgroundColor: applyOpacity(colors.primary, 0.2) },
});
