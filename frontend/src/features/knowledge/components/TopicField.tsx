import { useController, useFormContext } from 'react-hook-form';

import { Column } from '@/components/Column';
import { FilterChips } from '@/components/FilterChips';
import { FormTextField } from '@/components/FormTextField';

import { useTopics } from '../queries';
import { formatTopic } from '../topics';

/** Edits `topic` of the surrounding FormProvider, and offers the topics in use. */
export function TopicField() {
  const { control } = useFormContext<{ topic: string }>();
  const { field } = useController({ control, name: 'topic' });
  const { data: topics = [] } = useTopics();
  const options = topics.map(({ name }) => ({
    value: formatTopic(name),
    label: formatTopic(name),
  }));

  return (
    <Column gap="xs">
      <FormTextField control={control} name="topic" label="Topic" />
      <FilterChips options={options} value={formatTopic(field.value)} onChange={field.onChange} />
    </Column>
  );
}
