import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { applyOpacity, avatarColors, colors } from '@/theme/tokens';

const WIDTH = 160;
const HEIGHT = 90;
const BUILDING_WIDTH = 16;
const BUILDING_COUNT = WIDTH / BUILDING_WIDTH;

/** A skyline that fills its parent. The hexadecimal digits of `streamId` choose its look. */
export function StreamArtwork({ streamId }: { streamId: string }) {
  const digits = [...streamId.replaceAll('-', '')].map((digit) => parseInt(digit, 16));
  const digitSum = digits.reduce((sum, digit) => sum + digit, 0);
  const palette = avatarColors[digitSum % avatarColors.length] ?? avatarColors[0];

  function renderBuildings(heights: number[], offset: number, opacity: number) {
    return heights.map((height, index) => (
      <Rect
        key={index}
        x={index * BUILDING_WIDTH + offset}
        y={HEIGHT - height}
        width={BUILDING_WIDTH - 1}
        height={height}
        fill={applyOpacity(colors.background, opacity)}
      />
    ));
  }

  const farHeights = digits.slice(-BUILDING_COUNT - 1).map((digit) => 22 + digit * 2);
  const nearHeights = digits.slice(0, BUILDING_COUNT).map((digit) => 10 + digit * 1.5);
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <LinearGradient
        colors={[palette.container, applyOpacity(palette.color, 0.45)]}
        style={StyleSheet.absoluteFill}
      />
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={40 + (digitSum % 80)} cy={32} r={13} fill={applyOpacity(palette.color, 0.8)} />
        {renderBuildings(farHeights, -BUILDING_WIDTH / 2, 0.45)}
        {renderBuildings(nearHeights, 0, 0.8)}
      </Svg>
    </View>
  );
}
