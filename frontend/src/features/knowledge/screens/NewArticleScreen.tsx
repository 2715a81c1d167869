import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { createId } from '@/api/createId';
import { finishForm } from '@/components/finishForm';
import { FormScreen } from '@/components/FormScreen';
import { FormSwitch } from '@/components/FormSwitch';
import { MUST_READ_SWITCH } from '@/features/confirmations/mustReadSwitch';

import { ArticleFields } from '../components/ArticleFields';
import { articleSchema } from '../forms';
import { useCreateArticle } from '../queries';

const newArticleSchema = articleSchema.extend({
  published: z.boolean(),
  requiresConfirmation: z.boolean(),
});

export function NewArticleScreen() {
  const { publish } = useLocalSearchParams<{ publish?: string }>();
  const [id] = useState(createId);
  const form = useForm({
    resolver: zodResolver(newArticleSchema),
    defaultValues: {
      title: '',
      topic: '',
      body: '',
      published: publish === 'true',
      requiresConfirmation: false,
    },
  });
  const isPublished = useWatch({ control: form.control, name: 'published' });
  const createArticle = useCreateArticle();

  function closeEditor() {
    finishForm(isPublished ? 'Article published' : 'Saved to drafts');
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title="New article"
        form={form}
        mutation={createArticle}
        submitLabel={isPublished ? 'Publish' : 'Save draft'}
        onSubmit={(values) => createArticle.mutate({ id, ...values }, { onSuccess: closeEditor })}
      >
        <ArticleFields />
        <FormSwitch
          control={form.control}
          name="published"
          label="Publish now"
          description="Agents can read it, and the assistant answers from it."
        />
        <FormSwitch control={form.control} {...MUST_READ_SWITCH} />
      </FormScreen>
    </FormProvider>
  );
}
