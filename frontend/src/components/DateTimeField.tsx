import { useState } from 'react';

import {
  formatClockTime,
  formatDate,
  formatDateTime,
  getDateKey,
  parseZonedTime,
  toZonedTime,
} from '@/lib/dates';
import { useServices } from '@/services/ServicesContext';
import type { DateTimePickerProps } from '@/services/types';

import { Column } from './Column';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { Row } from './Row';
import { TextLink } from './TextLink';

// An arbitrary day without a daylight-saving change, on which every time of day exists.
const TIME_REFERENCE_DATE = '2001-01-15';
const HOUR_MS = 60 * 60 * 1000;

const MODES = {
  datetime: {
    icon: 'calendar',
    format: formatDateTime,
    parse: (value: string) => new Date(value),
    serialize: (date: Date) => date.toISOString(),
  },
  date: {
    icon: 'calendar',
    format: formatDate,
    parse: (value: string, timeZone?: string) =>
      parseZonedTime(`${value}T12:00`, timeZone).toDate(),
    serialize: getDateKey,
  },
  time: {
    icon: 'clock',
    format: formatClockTime,
    parse: (value: string, timeZone?: string) =>
      parseZonedTime(`${TIME_REFERENCE_DATE}T${value}`, timeZone).toDate(),
    serialize: (date: Date, timeZone?: string) => toZonedTime(date, timeZone).format('HH:mm'),
  },
} as const;

export type DateTimeFieldProps = FieldProps &
  Pick<
    DateTimePickerProps,
    'mode' | 'minimumDate' | 'maximumDate' | 'minuteInterval' | 'timeZone'
  > & {
    /** By `mode`: an ISO 8601 instant, "2027-03-14" or "08:00", as the API takes them. */
    value: string | null | undefined;
    onChange: (value: string | null) => void;
    placeholder?: string;
    isClearable?: boolean;
    disabled?: boolean;
  };

function getNextFullHour(minimumDate: Date | undefined): Date {
  const earliestTime = Math.max(Date.now(), minimumDate?.getTime() ?? 0);
  return new Date(Math.ceil(earliestTime / HOUR_MS) * HOUR_MS);
}

export function DateTimeField({
  value,
  onChange,
  label,
  hint,
  error,
  placeholder,
  isClearable = false,
  disabled,
  ...pickerProps
}: DateTimeFieldProps) {
  const { DateTimePicker } = useServices();
  // Non-null while the picker is open: the date that it shows when `value` is empty.
  const [initialDate, setInitialDate] = useState<Date | null>(null);
  const { mode, timeZone, minimumDate } = pickerProps;
  const { icon, format, parse, serialize } = MODES[mode];
  const date = value ? parse(value, timeZone) : undefined;

  function closeWithValue(nextValue: string | null) {
    onChange(nextValue);
    setInitialDate(null);
  }

  return (
    <Column gap="sm">
      <PickerField
        label={label}
        hint={hint}
        error={error}
        placeholder={placeholder}
        disabled={disabled}
        icon={icon}
        valueText={date && format(date, timeZone)}
        onPress={() => setInitialDate(initialDate ? null : getNextFullHour(minimumDate))}
      />
      {initialDate && (
        <>
          <DateTimePicker
            {...pickerProps}
            label={label}
            value={date ?? initialDate}
            onChange={(pickedDate) => onChange(serialize(pickedDate, timeZone))}
            onClose={() => setInitialDate(null)}
          />
          <Row justify="flex-end">
            <TextLink
              label="Done"
              onPress={() => closeWithValue(value || serialize(initialDate, timeZone))}
            />
          </Row>
        </>
      )}
      {isClearable && value && !initialDate ? (
        <Row justify="flex-end">
          <TextLink
            label="Clear"
            accessibilityLabel={`Clear ${label}`}
            onPress={() => onChange(null)}
          />
        </Row>
      ) : null}
    </Column>
  );
}
