import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { accents, colors, radii, type Accent } from '@/theme/tokens';

export function clampPercent(percent: number): number {
  return Math.min(100, Math.max(0, Math.round(percent)));
}

export function getProgressAccessibilityProps(accessibilityLabel: string, percent: number) {
  return {
    accessible: true,
    role: 'progressbar',
    accessibilityLabel,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': clampPercent(percent),
  } as const;
}

type ProgressBarProps = {
  /** From 0 to 100. Show the value as text beside the bar too. */
  percent: number;
  accessibilityLabel: string;
  /** A solid color instead of the emerald-to-gold gradient. */
  tone?: Accent;
  flex?: boolean;
};

export function ProgressBar({ percent, accessibilityLabel, tone, flex }: ProgressBarProps) {
  const gradient = tone
    ? ([accents[tone].color, accents[tone].color] as const)
    : ([colors.secondary, colors.primary] as const);
  return (
    <View
      {...getProgressAccessibilityProps(accessibilityLabel, percent)}
      style={[styles.track, flex && styles.flex]}
    >
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.fill, { width: `${clampPercent(percent)}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.track },
  flex: { flex: 1 },
  fill: { height: '100%', borderRadius: radii.pill },
});
