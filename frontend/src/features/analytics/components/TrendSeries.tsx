import { useId } from 'react';
import { Circle, Line, Path, Rect } from 'react-native-svg';

import { accents, colors } from '@/theme/tokens';

import {
  buildLinePaths,
  getPointX,
  getPointY,
  type ChartFrame,
  type ChartPoint,
} from '../chartGeometry';
import { ChartGradient } from './ChartGradient';

const MAX_BAR_WIDTH = 24;
const BAR_WIDTH_RATIO = 0.66;

type SeriesProps = { frame: ChartFrame; points: readonly ChartPoint[]; selectedIndex: number };

export function LineSeries({ frame, points, selectedIndex }: SeriesProps) {
  const gradientId = useId();
  const { line, area } = buildLinePaths(frame, points);
  const selectedX = getPointX(frame, selectedIndex);
  const selectedValue = points[selectedIndex]?.value ?? null;
  return (
    <>
      <ChartGradient id={gradientId} color={colors.secondary} opacities={[0.32, 0]} />
      <Path d={area} fill={`url(#${gradientId})`} />
      <Path
        d={line}
        fill="none"
        stroke={colors.secondary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Line x1={selectedX} x2={selectedX} y2={frame.height} stroke={accents.primary.outline} />
      {selectedValue !== null && (
        <Circle
          cx={selectedX}
          cy={getPointY(frame, selectedValue)}
          r={5}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </>
  );
}

export function BarSeries({ frame, points, selectedIndex }: SeriesProps) {
  const gradientId = useId();
  const barWidth = Math.min((frame.width / points.length) * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const selectedX = getPointX(frame, selectedIndex);
  return (
    <>
      <ChartGradient id={gradientId} color={colors.secondary} opacities={[1, 0.3]} />
      <Line x1={selectedX} x2={selectedX} y2={frame.height} stroke={accents.primary.outline} />
      {points.map(({ label, value }, index) => {
        const top = getPointY(frame, value ?? 0);
        return (
          <Rect
            key={label}
            x={getPointX(frame, index) - barWidth / 2}
            y={top}
            width={barWidth}
            height={frame.height - top}
            rx={barWidth / 4}
            fill={index === selectedIndex ? colors.primary : `url(#${gradientId})`}
          />
        );
      })}
    </>
  );
}
