import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { Column } from '@/components/Column';
import { FormNumberField } from '@/components/FormNumberField';
import { FormScreen } from '@/components/FormScreen';
import { FormSelectField } from '@/components/FormSelectField';
import { FormSwitch } from '@/components/FormSwitch';
import { FormTextField } from '@/components/FormTextField';
import { Row } from '@/components/Row';

import { courseSchema } from '../forms';
import { CATEGORIES } from '../labels';

const CATEGORY_OPTIONS = Object.entries(CATEGORIES).map(([value, category]) => ({
  value,
  ...category,
}));

type CourseFormProps = {
  title: string;
  submitLabel: string;
  defaultValues: z.input<typeof courseSchema>;
  mutation: { isPending: boolean; error: Error | null };
  onSubmit: (values: z.output<typeof courseSchema>) => void;
};

export function CourseForm({ defaultValues, ...screenProps }: CourseFormProps) {
  const form = useForm({ resolver: zodResolver(courseSchema), defaultValues });
  const { control } = form;
  return (
    <FormScreen {...screenProps} form={form}>
      <FormTextField control={control} name="title" label="Title" />
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        multiline
      />
      <FormSelectField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
      <Row gap="md" align="flex-start">
        <Column flex>
          <FormNumberField
            control={control}
            name="dueDays"
            label="Days to finish"
            hint="For new assignments"
          />
        </Column>
        <Column flex>
          <FormNumberField
            control={control}
            name="passMark"
            label="Pass mark (%)"
            hint="For every quiz"
          />
        </Column>
      </Row>
      <FormSwitch
        control={control}
        name="repeatsYearly"
        label="Repeat yearly"
        description="Assigned again a year after each person completes it."
      />
    </FormScreen>
  );
}
