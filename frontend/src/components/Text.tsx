import type { ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { tones, type Tone } from '@/theme/tokens';
import { fontFamilies, typography, type FontWeight, type TextVariant } from '@/theme/typography';

type TextProps = NativeTextProps & {
  children: ReactNode;
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a Row and wraps inside it. */
  flex?: boolean;
  /** Gives all digits the same width, for figures that change or line up. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  tone = 'default',
  weight,
  align,
  flex = false,
  isTabular = false,
  style,
  ...textProps
}: TextProps) {
  return (
    <PaperText
      maxFontSizeMultiplier={variant === 'title' ? 1.3 : 2}
      {...textProps}
      style={[
        typography[variant],
        { color: tones[tone] },
        align && { textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        flex && styles.flex,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  flex: { flex: 1, minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
});
