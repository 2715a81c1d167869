import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Column } from '@/components/Column';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, spacing } from '@/theme/tokens';

import { formatPercent } from '../labels';
import { ChartGradient } from './ChartGradient';

const BAR_WIDTH = 38;
const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 3;
// The tallest bar fills the chart only from this percentage, so that an idle room looks idle.
const MIN_SCALE_PERCENT = 50;

type PercentBar = { id: string; label: string; percent: number | null; onPress: () => void };

/** Up to two lines that break only after the first word. A longer word ends with an ellipsis. */
function BarLabel({ label }: { label: string }) {
  const [firstWord, ...otherWords] = label.split(' ');
  return (
    <Row wrap justify="center" style={styles.label}>
      {[firstWord, otherWords.join(' ')].filter(Boolean).map((text, index) => (
        <Text
          key={index}
          variant="micro"
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {text}
        </Text>
      ))}
    </Row>
  );
}

function Bar({ bar, scalePercent }: { bar: PercentBar; scalePercent: number }) {
  const gradientId = useId();
  const height = Math.max((MAX_BAR_HEIGHT * (bar.percent ?? 0)) / scalePercent, MIN_BAR_HEIGHT);
  return (
    <Touchable
      accessibilityLabel={`${bar.label}, ${formatPercent(bar.percent)}`}
      onPress={bar.onPress}
      style={styles.bar}
    >
      <Column align="center" justify="flex-end" gap="xs" style={styles.plot}>
        <Text variant="caption" tone="neutral" maxFontSizeMultiplier={1.3} isTabular>
          {formatPercent(bar.percent)}
        </Text>
        <Svg width={BAR_WIDTH} height={height}>
          <ChartGradient id={gradientId} color={colors.primary} opacities={[1, 0.25]} />
          <Rect width={BAR_WIDTH} height={height} rx={radii.tail} fill={`url(#${gradientId})`} />
        </Svg>
      </Column>
      <BarLabel label={bar.label} />
    </Touchable>
  );
}

/** Up to five pressable bars, each with its value above and its name below. */
export function PercentBarChart({ bars }: { bars: readonly PercentBar[] }) {
  const scalePercent = Math.max(MIN_SCALE_PERCENT, ...bars.map(({ percent }) => percent ?? 0));
  return (
    <Row gap="xxs" align="stretch" style={styles.chart}>
      {bars.map((bar) => (
        <Bar key={bar.id} bar={bar} scalePercent={scalePercent} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -spacing.sm },
  bar: { flex: 1, minWidth: 0, gap: spacing.sm },
  label: { columnGap: spacing.xs },
  plot: { height: MAX_BAR_HEIGHT + spacing.xl + spacing.xs },
});
