import { useController, useFormContext } from 'react-hook-form';

import { Column } from '@/components/Column';
import { FilterChips } from '@/components/FilterChips';
import { TextField } from '@/components/TextField';

import { useTopics } from '../queries';
import { formatTopic } from '../topics';

/** Edits `topic` of the surrounding FormProvider, and offers the topics in use. */
export function TopicField({ hint }: { hint?: string }) {
  const { control } = useFormContext<{ topic: string }>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'topic' });
  const { data: topics = [] } = useTopics();
  const options = topics.map(({ name }) => ({
    value: formatTopic(name),
    label: formatTopic(name),
  }));

  return (
    <Column gap="xs">
      <TextField
        ref={ref}
        label="Topic"
        hint={hint}
        value={formatTopic(value)}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
      />
      <FilterChips options={options} value={formatTopic(value)} onChange={onChange} />
    </Column>
  );
}
