import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';

import { Column } from '@/components/Column';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { colors, spacing } from '@/theme/tokens';

import { getAxisMaximum, getPointIndex, getPointY, type ChartPoint } from '../chartGeometry';
import { BarSeries, LineSeries } from './TrendSeries';

const PLOT_HEIGHT = 116;
// Room for the marker of a point on the plot's edge.
const PLOT_INSET = 7;
const SERIES = { line: LineSeries, bars: BarSeries };

type TrendChartProps = {
  points: readonly ChartPoint[];
  shape: keyof typeof SERIES;
  formatValue: (value: number) => string;
  accessibilityLabel: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
};

/** A daily series. Touching or dragging across it selects a day. */
export function TrendChart({
  points,
  shape,
  formatValue,
  accessibilityLabel,
  selectedIndex,
  onSelect,
}: TrendChartProps) {
  const [width, setWidth] = useState(0);
  const axisMaximum = getAxisMaximum(Math.max(...points.map(({ value }) => value ?? 0)));
  const ticks = [axisMaximum, axisMaximum / 2, 0];
  const frame = {
    width: width - 2 * PLOT_INSET,
    height: PLOT_HEIGHT,
    axisMaximum,
    pointCount: points.length,
  };
  const Series = SERIES[shape];

  function selectTouchedPoint({ nativeEvent }: GestureResponderEvent) {
    onSelect(getPointIndex(frame, nativeEvent.locationX - PLOT_INSET));
  }

  return (
    <Row gap="xs" align="flex-start" accessible role="img" accessibilityLabel={accessibilityLabel}>
      <Column justify="space-between" align="flex-end" style={styles.plot}>
        {ticks.map((tick) => (
          <Text key={tick} variant="micro" tone="muted" isTabular>
            {formatValue(tick)}
          </Text>
        ))}
      </Column>
      <Column flex gap="xs">
        <View
          testID="trend-plot"
          style={[styles.plot, styles.touchArea]}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedPoint}
          onResponderMove={selectTouchedPoint}
        >
          {width > 0 && (
            <Svg width={width} height={styles.plot.height}>
              <G transform={`translate(${PLOT_INSET} ${PLOT_INSET})`}>
                {ticks.map((tick) => {
                  const y = getPointY(frame, tick);
                  return <Line key={tick} x2={frame.width} y1={y} y2={y} stroke={colors.divider} />;
                })}
                <Series frame={frame} points={points} selectedIndex={selectedIndex} />
              </G>
            </Svg>
          )}
        </View>
        <Row justify="space-between" style={styles.dates}>
          <Text variant="micro" tone="muted">
            {points[0]?.label}
          </Text>
          <Text variant="micro" tone="muted">
            {points.at(-1)?.label}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + 2 * PLOT_INSET },
  // Keeps locationX relative to the plot, not to the shape under the finger.
  touchArea: { pointerEvents: 'box-only' },
  dates: { paddingHorizontal: spacing.sm },
});
