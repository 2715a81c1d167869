import { getDateKey, parseZonedTime, toZonedTime } from '@/lib/dates';
import type { DateTimePickerProps } from '@/services/types';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import type { CSSProperties } from 'react';

const INPUTS_BY_MODE = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  time: { type: 'time', format: 'HH:mm' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

export function BrowserDateTimePicker({
  label,
  mode,
  value,
  timeZone,
  onChange,
}: DateTimePickerProps) {
  const { type, format } = INPUTS_BY_MODE[mode];
  const zonedValue = toZonedTime(value, timeZone);

  function handleChange(text: string) {
    const localTimesByMode = {
      date: `${text}T${zonedValue.format('HH:mm')}`,
      time: `${getDateKey(value, timeZone)}T${text}`,
      datetime: text,
    };
    if (text) {
      onChange(parseZonedTime(localTimesByMode[mode], timeZone).toDate());
    }
  }

  return (
    <input
      aria-label={`${label} picker`}
      type={type}
      value={zonedValue.format(format)}
      onChange={(event) => handleChange(event.target.value)}
      style={INPUT_STYLE}
    />
  );
}

const INPUT_STYLE: CSSProperties = {
  height: sizes.touchTarget,
  paddingInline: spacing.lg,
  border: 'none',
  borderRadius: radii.md,
  background: colors.surfaceVariant,
  color: colors.onSurface,
  colorScheme: 'dark',
};
