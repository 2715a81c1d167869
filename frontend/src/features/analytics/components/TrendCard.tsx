import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { FilterChips } from '@/components/FilterChips';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { Sheet } from '@/components/Sheet';
import { formatShortDate } from '@/lib/dates';

import { formatNumber, formatPercent } from '../labels';
import { TREND_METRICS } from '../trendMetrics';
import { ChartCard } from './ChartCard';
import { TrendChart } from './TrendChart';

const METRIC_OPTIONS = TREND_METRICS.map(({ field, label }) => ({ value: field, label }));

export function TrendCard({ trend }: { trend: Schemas['AnalyticsDay'][] }) {
  const [field, setField] = useState(TREND_METRICS[0].field);
  const [selectedDay, setSelectedDay] = useState<string>();
  const [isTableOpen, setIsTableOpen] = useState(false);
  const metric = TREND_METRICS.find((other) => other.field === field) ?? TREND_METRICS[0];
  const formatValue = metric.isPercent ? formatPercent : formatNumber;
  const points = trend.map((day) => ({
    label: formatShortDate(day.day),
    value: day[field],
  }));
  const touchedIndex = trend.findIndex(({ day }) => day === selectedDay);
  const selectedIndex = touchedIndex < 0 ? trend.length - 1 : touchedIndex;
  const selectedPoint = points[selectedIndex];

  return (
    <>
      <FilterChips options={METRIC_OPTIONS} value={field} onChange={setField} />
      <ChartCard
        title={formatValue(selectedPoint?.value ?? null)}
        titleVariant="headline"
        subtitle={`${metric.description} ${selectedPoint?.label}`}
        action={{
          label: 'Values',
          accessibilityLabel: `${metric.label}: all values`,
          onPress: () => setIsTableOpen(true),
        }}
      >
        <TrendChart
          points={points}
          shape={metric.shape}
          formatValue={formatValue}
          accessibilityLabel={`${metric.label} chart, ${points.length} days`}
          selectedIndex={selectedIndex}
          onSelect={(index) => setSelectedDay(trend[index]?.day)}
        />
      </ChartCard>
      <Sheet
        isOpen={isTableOpen}
        onClose={() => setIsTableOpen(false)}
        title={metric.label}
        subtitle={`${metric.description} each day`}
      >
        <ListGroup>
          {[...points].reverse().map(({ label, value }) => (
            <KeyValueRow key={label} label={label} value={formatValue(value)} />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
