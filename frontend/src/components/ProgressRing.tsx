import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { colors } from '@/theme/tokens';

import { clampPercent, getProgressAccessibilityProps } from './ProgressBar';
import { Text } from './Text';

const RING_SIZES = {
  sm: { diameter: 52, strokeWidth: 5, textVariant: 'caption' },
  md: { diameter: 84, strokeWidth: 8, textVariant: 'heading' },
  lg: { diameter: 148, strokeWidth: 12, textVariant: 'title' },
} as const;

type ProgressRingProps = {
  /** From 0 to 100. */
  percent: number;
  accessibilityLabel: string;
  size?: keyof typeof RING_SIZES;
};

export function ProgressRing({ percent, accessibilityLabel, size = 'md' }: ProgressRingProps) {
  const gradientId = useId();
  const { diameter, strokeWidth, textVariant } = RING_SIZES[size];
  const clampedPercent = clampPercent(percent);
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      {...getProgressAccessibilityProps(accessibilityLabel, percent)}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} style={styles.arc}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset={0} stopColor={colors.secondary} />
            <Stop offset={1} stopColor={colors.primary} />
          </LinearGradient>
        </Defs>
        <Circle {...circle} stroke={colors.track} />
        {clampedPercent > 0 && (
          <Circle
            {...circle}
            stroke={`url(#${gradientId})`}
            strokeLinecap="round"
            strokeDasharray={[(circumference * clampedPercent) / 100, circumference]}
          />
        )}
      </Svg>
      <Text variant={textVariant} weight="semibold" maxFontSizeMultiplier={1.1} isTabular>
        {clampedPercent}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
