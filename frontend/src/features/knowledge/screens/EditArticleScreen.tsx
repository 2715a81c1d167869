import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { finishForm } from '@/components/finishForm';
import { FormScreen } from '@/components/FormScreen';
import { FormSwitch } from '@/components/FormSwitch';
import { QueryFormLoader } from '@/components/QueryFormLoader';
import { MUST_READ_SWITCH } from '@/features/confirmations/mustReadSwitch';

import { ArticleFields } from '../components/ArticleFields';
import { ConflictNotice } from '../components/ConflictNotice';
import { articleSchema } from '../forms';
import { useArticle, useUpdateArticle, type Article } from '../queries';

const TITLE = 'Edit article';
const ERROR_MESSAGES = { article_changed: 'Not saved. Review the other version first.' };

const editedArticleSchema = articleSchema.extend({ requiresConfirmation: z.boolean() });

function ArticleEditor({ latestArticle }: { latestArticle: Article }) {
  const [baseArticle, setBaseArticle] = useState(latestArticle);
  const { title, topic, body, mustRead } = baseArticle;
  const form = useForm({
    resolver: zodResolver(editedArticleSchema),
    values: { title, topic, body, requiresConfirmation: Boolean(mustRead) },
  });
  const updateArticle = useUpdateArticle(baseArticle.id);
  const isOutdated = latestArticle.revision !== baseArticle.revision;
  const hasConflict = isOutdated && !updateArticle.isPending && !updateArticle.isSuccess;

  if (!form.formState.isDirty && isOutdated) {
    setBaseArticle(latestArticle);
  }

  function saveArticle(values: z.infer<typeof editedArticleSchema>, baseRevision: number) {
    updateArticle.mutate(
      { ...values, baseRevision },
      { onSuccess: () => finishForm('Article saved') },
    );
  }

  const saveOverLatest = form.handleSubmit((values) => saveArticle(values, latestArticle.revision));

  return (
    <FormProvider {...form}>
      <FormScreen
        title={TITLE}
        subtitle={latestArticle.published ? 'Changes go live when you save' : 'Not published'}
        toolbar={
          hasConflict && (
            <ConflictNotice
              latestArticle={latestArticle}
              onKeepOwn={() => void saveOverLatest()}
              onUseLatest={() => setBaseArticle(latestArticle)}
            />
          )
        }
        form={form}
        mutation={updateArticle}
        errorMessages={ERROR_MESSAGES}
        hasDiscardGuard={!updateArticle.isSuccess}
        submitLabel="Save"
        onSubmit={(values) => saveArticle(values, baseArticle.revision)}
      >
        <ArticleFields />
        <FormSwitch control={form.control} {...MUST_READ_SWITCH} />
      </FormScreen>
    </FormProvider>
  );
}

export function EditArticleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useArticle(id);
  return (
    <QueryFormLoader title={TITLE} query={query}>
      {(article) => <ArticleEditor latestArticle={article} />}
    </QueryFormLoader>
  );
}
