import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/theme/tokens';

const CANVAS = { width: 390, height: 844 };
const GLOWS = [
  { name: 'navy', color: colors.info, opacity: 0.08, cx: 80, cy: 0, r: 520 },
  { name: 'emerald', color: colors.secondary, opacity: 0.18, cx: 390, cy: -30, r: 420 },
  { name: 'gold', color: colors.primary, opacity: 0.07, cx: -50, cy: 540, r: 320 },
] as const;

export const BackgroundGlow = memo(function BackgroundGlow() {
  const idPrefix = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
        preserveAspectRatio="none"
      >
        <Defs>
          {GLOWS.map(({ name, color, opacity, ...geometry }) => (
            <RadialGradient
              key={name}
              id={idPrefix + name}
              gradientUnits="userSpaceOnUse"
              {...geometry}
            >
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map(({ name }) => (
          <Rect key={name} {...CANVAS} fill={`url(#${idPrefix}${name})`} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
