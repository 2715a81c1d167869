import { Defs, LinearGradient, Stop } from 'react-native-svg';

type ChartGradientProps = { id: string; color: string; opacities: readonly [number, number] };

/** Defines a fill that fades from the top of a shape to its bottom. */
export function ChartGradient({ id, color, opacities }: ChartGradientProps) {
  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
        <Stop offset={0} stopColor={color} stopOpacity={opacities[0]} />
        <Stop offset={1} stopColor={color} stopOpacity={opacities[1]} />
      </LinearGradient>
    </Defs>
  );
}
