import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { FormProvider, useForm } from 'react-hook-form';

import { finishForm } from '@/components/finishForm';
import { FormScreen } from '@/components/FormScreen';
import { QueryFormLoader } from '@/components/QueryFormLoader';
import { Text } from '@/components/Text';
import { FormArticleField } from '@/features/knowledge/components/FormArticleField';

import { QuestionField } from '../components/QuestionField';
import { attachQuestionSchema } from '../forms';
import { useAttachQuestion, useEscalation, type EscalationDetail } from '../queries';

const TITLE = 'Attach to an article';

function AttachQuestionForm({ escalation }: { escalation: EscalationDetail }) {
  const form = useForm({
    resolver: zodResolver(attachQuestionSchema),
    defaultValues: { question: escalation.question, article: null },
  });
  const attachQuestion = useAttachQuestion(escalation.id);

  return (
    <FormProvider {...form}>
      <FormScreen
        title={TITLE}
        form={form}
        mutation={attachQuestion}
        submitLabel="Attach question"
        onSubmit={({ question, article }) =>
          attachQuestion.mutate(
            { question, articleId: article.id },
            { onSuccess: () => finishForm('The assistant can answer this now') },
          )
        }
      >
        <Text variant="bodySmall" tone="muted">
          The next agent who asks this gets an answer from the article straight away.
        </Text>
        <QuestionField />
        <FormArticleField control={form.control} name="article" label="Article" />
      </FormScreen>
    </FormProvider>
  );
}

export function AttachQuestionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEscalation(id);
  return (
    <QueryFormLoader title={TITLE} query={query}>
      {(escalation) => <AttachQuestionForm escalation={escalation} />}
    </QueryFormLoader>
  );
}
