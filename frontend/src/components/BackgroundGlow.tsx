import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { GLOW_CANVAS, SCREEN_GLOWS } from '@/theme/gradients';

export const BackgroundGlow = memo(function BackgroundGlow() {
  const idPrefix = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${GLOW_CANVAS.width} ${GLOW_CANVAS.height}`}
        preserveAspectRatio="none"
      >
        <Defs>
          {SCREEN_GLOWS.map(({ name, color, opacity, ...geometry }) => (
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
        {SCREEN_GLOWS.map(({ name }) => (
          <Rect key={name} {...GLOW_CANVAS} fill={`url(#${idPrefix}${name})`} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
