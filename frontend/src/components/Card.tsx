import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CARD_GRADIENTS } from '@/theme/gradients';
import { accents, colors, radii, sizes, spacing, type Accent, type Spacing } from '@/theme/tokens';

import { Touchable } from './Touchable';

type PressProps =
  | { onPress?: undefined; accessibilityLabel?: undefined }
  | { onPress: () => void; accessibilityLabel: string };

type CardProps = PressProps & {
  children: ReactNode;
  /** `surface` colors only the outline by `tone`, `tinted` also the fill; `hero` leads a screen. */
  variant?: 'surface' | 'tinted' | 'hero';
  tone?: Accent;
  gap?: Spacing;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  variant = 'surface',
  tone = variant === 'hero' ? 'primary' : 'neutral',
  gap = 'md',
  isPadded = true,
  style,
  ...pressProps
}: CardProps) {
  const { fill, outline } = accents[tone];
  const gradients = { ...CARD_GRADIENTS, tinted: [fill, fill] as const };
  const cardStyle = [
    styles.card,
    { borderColor: outline, gap: spacing[gap] },
    isPadded && styles.padded,
    style,
  ];
  const content = (
    <>
      <LinearGradient
        colors={gradients[variant]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[StyleSheet.absoluteFill, styles.gradient]}
      />
      {children}
    </>
  );

  if (pressProps.onPress) {
    return (
      <Touchable {...pressProps} style={cardStyle}>
        {content}
      </Touchable>
    );
  }
  return <View style={cardStyle}>{content}</View>;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    overflow: 'hidden',
  },
  gradient: { zIndex: -1 },
  padded: { padding: sizes.cardPadding },
});
