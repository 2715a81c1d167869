import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { createId } from '@/api/createId';
import { finishForm } from '@/components/finishForm';
import { FormScreen } from '@/components/FormScreen';
import { QueryFormLoader } from '@/components/QueryFormLoader';
import { ArticleFields } from '@/features/knowledge/components/ArticleFields';

import { QuestionField } from '../components/QuestionField';
import { ESCALATION_ERROR_MESSAGES } from '../errorMessages';
import { draftArticleSchema } from '../forms';
import { useDraftArticle, useEscalation, type EscalationDetail } from '../queries';

const TITLE = 'Draft an article';

function DraftArticleForm({ escalation }: { escalation: EscalationDetail }) {
  const [id] = useState(createId);
  const { question, topic, reply } = escalation;
  const form = useForm({
    resolver: zodResolver(draftArticleSchema),
    defaultValues: { title: '', topic, body: reply ?? '', question },
  });
  const draftArticle = useDraftArticle(escalation.id);

  return (
    <FormProvider {...form}>
      <FormScreen
        title={TITLE}
        subtitle="Reword the reply so it suits everyone"
        form={form}
        mutation={draftArticle}
        errorMessages={ESCALATION_ERROR_MESSAGES}
        submitLabel="Save draft"
        onSubmit={(values) =>
          draftArticle.mutate(
            { id, ...values },
            { onSuccess: () => finishForm('Draft saved for an admin to publish') },
          )
        }
      >
        <ArticleFields />
        <QuestionField />
      </FormScreen>
    </FormProvider>
  );
}

export function DraftArticleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEscalation(id);
  return (
    <QueryFormLoader title={TITLE} query={query}>
      {(escalation) => <DraftArticleForm escalation={escalation} />}
    </QueryFormLoader>
  );
}
