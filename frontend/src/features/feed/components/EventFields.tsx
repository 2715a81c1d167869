import { useController, type Control } from 'react-hook-form';

import { DateTimeField } from '@/components/DateTimeField';
import { FormTextField } from '@/components/FormTextField';

import { MAX_LOCATION_LENGTH, shiftEventEnd, type PostValues } from '../postForm';

export function EventFields({ control }: { control: Control<PostValues> }) {
  const start = useController({ control, name: 'eventStart' });
  const end = useController({ control, name: 'eventEnd' });
  const eventStart = start.field.value;
  const eventEnd = end.field.value;

  function changeStart(newStart: string | null) {
    start.field.onChange(newStart);
    if (newStart) {
      end.field.onChange(shiftEventEnd({ eventStart, eventEnd }, newStart));
    }
  }

  return (
    <>
      <DateTimeField
        label="Starts"
        mode="datetime"
        value={eventStart}
        onChange={changeStart}
        error={start.fieldState.error?.message}
      />
      <DateTimeField
        label="Ends"
        mode="datetime"
        minimumDate={eventStart ? new Date(eventStart) : undefined}
        value={eventEnd}
        onChange={end.field.onChange}
        error={end.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="location"
        label="Location"
        placeholder="A room, an address or a link"
        maxLength={MAX_LOCATION_LENGTH}
      />
    </>
  );
}
