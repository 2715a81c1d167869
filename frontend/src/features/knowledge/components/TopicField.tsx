import { useController, useFormContext } from 'react-hook-form';

import { Column } from '@/components/Column';
import { FilterChips } from '@/components/FilterChips';
import { TextField } from '@/components/TextField';
import { capitalize } from '@/lib/text';

import { useTopics } from '../queries';

/** Edits `topic` of the surrounding FormProvider, and offers the topics in use. */
export function TopicField({ hint }: { hint?: string }) {
  const { control } = useFormContext<{ topic: string }>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'topic' });
  const { data: topics = [] } = useTopics();
  const options = topics.map(({ name }) => ({
    value: capitalize(name),
    label: capitalize(name),
  }));

  return (
    <Column gap="xs">
      <TextField
        ref={ref}
        label="Topic"
        hint={hint}
        value={capitalize(value)}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
      />
      <FilterChips options={options} value={capitalize(value)} onChange={onChange} />
    </Column>
  );
}
