import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';

import { createId } from '@/api/createId';
import { Column } from '@/components/Column';
import { FormNumberField } from '@/components/FormNumberField';
import { FormScreen } from '@/components/FormScreen';
import { FormSegmentedField } from '@/components/FormSegmentedField';
import { FormSelectField } from '@/components/FormSelectField';
import { FormTextField } from '@/components/FormTextField';
import { Row } from '@/components/Row';

import {
  copyFormSchema,
  EMPTY_COPY_FORM,
  formatCopyRequest,
  MAX_FEATURES_LENGTH,
  OCCASIONS,
  TONE_LABELS,
  type CopyFormValues,
} from '../copyRequest';
import { useAskQuestion } from '../queries';

const KIND_OPTIONS = [
  { value: 'listing', label: 'Listing' },
  { value: 'social', label: 'Social' },
  { value: 'email', label: 'Email' },
];
const TONE_OPTIONS = Object.entries(TONE_LABELS).map(([value, label]) => ({ value, label }));
const OCCASION_OPTIONS = OCCASIONS.map((occasion) => ({ value: occasion, label: occasion }));

export function ListingFormScreen() {
  const form = useForm({ resolver: zodResolver(copyFormSchema), defaultValues: EMPTY_COPY_FORM });
  const { control } = form;
  const occasion = useWatch({ control, name: 'occasion' });
  const askQuestion = useAskQuestion();

  function requestCopy(values: CopyFormValues) {
    const text = formatCopyRequest(values);
    const previousQuestion = askQuestion.variables;
    askQuestion.mutate(
      previousQuestion?.text === text ? previousQuestion : { id: createId(), text },
      {
        onSuccess: () => router.dismissTo('/assistant'),
      },
    );
  }

  return (
    <FormScreen
      title="Write copy"
      subtitle="Only the facts you give are used"
      form={form}
      mutation={askQuestion}
      submitLabel="Write draft"
      onSubmit={requestCopy}
    >
      <FormSegmentedField control={control} name="kind" label="Format" options={KIND_OPTIONS} />
      <Row gap="md" align="flex-start">
        <Column flex>
          <FormSelectField
            control={control}
            name="occasion"
            label="Occasion"
            options={OCCASION_OPTIONS}
          />
        </Column>
        <Column flex>
          <FormSelectField control={control} name="tone" label="Tone" options={TONE_OPTIONS} />
        </Column>
      </Row>
      {occasion === 'Open house' && (
        <FormTextField
          control={control}
          name="openHouseTime"
          label="Open house time"
          placeholder="Saturday 1–3 PM"
        />
      )}
      <FormTextField
        control={control}
        name="address"
        label="Address"
        placeholder="412 Maple St"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="features"
        label="What stands out"
        placeholder="Renovated kitchen, fenced yard, near the park"
        hint="Separate features with commas."
        multiline
        lineCount={3}
        characterLimit={MAX_FEATURES_LENGTH}
      />
      <Row gap="md" align="flex-start">
        <Column flex>
          <FormNumberField control={control} name="bedrooms" label="Beds" />
        </Column>
        <Column flex>
          <FormTextField control={control} name="bathrooms" label="Baths" inputMode="decimal" />
        </Column>
      </Row>
      <Row gap="md" align="flex-start">
        <Column flex>
          <FormNumberField control={control} name="squareFeet" label="Square feet" />
        </Column>
        <Column flex>
          <FormNumberField
            control={control}
            name="price"
            label={occasion === 'For rent' ? 'Monthly rent ($)' : 'Price ($)'}
          />
        </Column>
      </Row>
      <FormTextField
        control={control}
        name="propertyType"
        label="Property type"
        placeholder="Bungalow, condo, townhouse…"
      />
      <FormTextField
        control={control}
        name="neighborhood"
        label="Neighborhood"
        autoCapitalize="words"
      />
    </FormScreen>
  );
}
