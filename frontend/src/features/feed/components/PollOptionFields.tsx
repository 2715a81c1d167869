import { useFieldArray, type Control } from 'react-hook-form';

import { Column } from '@/components/Column';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { TextLink } from '@/components/TextLink';

import {
  MAX_OPTION_COUNT,
  MAX_OPTION_LENGTH,
  MIN_OPTION_COUNT,
  type PostValues,
} from '../postForm';

export function PollOptionFields({ control }: { control: Control<PostValues> }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'pollOptions' });

  return (
    <Column gap="md">
      {fields.map((field, index) => (
        <FormTextField
          key={field.id}
          control={control}
          name={`pollOptions.${index}.label`}
          label={`Option ${index + 1}`}
          maxLength={MAX_OPTION_LENGTH}
          trailing={
            fields.length > MIN_OPTION_COUNT && (
              <IconButton
                icon="x"
                variant="plain"
                accessibilityLabel={`Remove option ${index + 1}`}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < MAX_OPTION_COUNT && (
        <TextLink icon="plus" label="Add an option" onPress={() => append({ label: '' })} />
      )}
    </Column>
  );
}
