import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { Column } from './Column';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

export type SwitchProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Adds the padding of a ListGroup row. */
  isInset?: boolean;
};

/** A labelled row that toggles as a whole. Paper's Switch is stock Material on Android. */
export function Switch({ label, description, value, onChange, disabled, isInset }: SwitchProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <Touchable
      role="switch"
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      haptic="selection"
      onPress={() => onChange(!value)}
      style={[styles.row, isInset && styles.inset]}
    >
      <Column flex gap="xxs">
        <Text variant="label">{label}</Text>
        {description ? (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        ) : null}
      </Column>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.touchTarget,
  },
  inset: { paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.md },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onSurfaceMuted,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
});
