import { useState } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { getDateKey, parseZonedTime } from '@/lib/dates';
import { useServices } from '@/services/ServicesContext';

type DayPickerButtonProps = {
  /** Date keys, such as "2027-03-14". */
  firstDay: string;
  lastDay: string;
  value: string;
  onChange: (day: string) => void;
};

/** Opens the system date picker, for a day that is far along the strip. */
export function DayPickerButton({ firstDay, lastDay, value, onChange }: DayPickerButtonProps) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <IconButton
        icon="calendar"
        accessibilityLabel="Go to a date"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Go to a date" isOpen={isOpen} onClose={closeSheet}>
        {isOpen && (
          <DateTimePicker
            mode="date"
            label="Day"
            value={parseZonedTime(`${value}T12:00`).toDate()}
            minimumDate={parseZonedTime(`${firstDay}T00:00`).toDate()}
            maximumDate={parseZonedTime(`${lastDay}T23:59`).toDate()}
            onChange={(date) => onChange(getDateKey(date))}
            onClose={closeSheet}
          />
        )}
        <Button label="Done" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
