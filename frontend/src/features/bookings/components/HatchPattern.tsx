import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

import { colors } from '@/theme/tokens';

const STRIPE_WIDTH = 6;

/** Fills its parent with diagonal stripes. */
export function HatchPattern() {
  const patternId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={2 * STRIPE_WIDTH}
          height={2 * STRIPE_WIDTH}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(45)"
        >
          <Rect width={STRIPE_WIDTH} height={2 * STRIPE_WIDTH} fill={colors.divider} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
