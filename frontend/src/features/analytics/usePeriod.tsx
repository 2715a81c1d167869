import { SegmentedControl } from '@/components/SegmentedControl';
import { useRouteChoice } from '@/lib/useRouteChoice';

const PERIOD_OPTIONS = [
  { value: '7', label: '7 days' },
  { value: '30', label: '30 days' },
  { value: '90', label: '90 days' },
] as const;

/** Returns the period, which starts at the route's `days`, and the control that changes it. */
export function usePeriod() {
  const [period, setPeriod] = useRouteChoice('days', ['30', '7', '90']);
  return {
    days: Number(period),
    periodControl: (
      <SegmentedControl
        accessibilityLabel="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
    ),
  };
}
