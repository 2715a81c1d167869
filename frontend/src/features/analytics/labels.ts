const NO_VALUE = '–';

export function formatNumber(value: number | null): string {
  return value === null ? NO_VALUE : value.toLocaleString('en-US');
}

export function formatPercent(percent: number | null): string {
  return percent === null ? NO_VALUE : `${percent}%`;
}

/** "+3 vs last week" */
export function describeChange(current: number, previous: number, previousLabel: string): string {
  const difference = current - previous;
  if (difference === 0) {
    return `Same as ${previousLabel}`;
  }
  return `${difference > 0 ? '+' : '−'}${formatNumber(Math.abs(difference))} vs ${previousLabel}`;
}

/** "12.5 of 210 hours booked" */
export function describeBookedHours(bookedMinutes: number, openMinutes: number): string {
  return openMinutes === 0
    ? 'Closed in this period'
    : `${formatNumber(bookedMinutes / 60)} of ${formatNumber(openMinutes / 60)} hours booked`;
}
