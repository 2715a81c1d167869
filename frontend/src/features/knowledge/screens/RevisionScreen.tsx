import { useLocalSearchParams } from 'expo-router';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/DialogProvider';
import { Divider } from '@/components/Divider';
import { finishForm } from '@/components/finishForm';
import { Markdown } from '@/components/Markdown';
import { QueryScreen } from '@/components/QueryScreen';
import { showErrorToast } from '@/components/ToastHost';
import { formatDate } from '@/lib/dates';

import { ArticleHeading } from '../components/ArticleHeading';
import { useArticle, useRestoreRevision, useRevision } from '../queries';

function RestoreButton({ revision }: { revision: Schemas['ArticleRevision'] }) {
  const article = useArticle(revision.articleId);
  const restoreRevision = useRestoreRevision();
  const confirm = useConfirm();
  const isCurrent = article.data?.revision === revision.number;

  async function confirmRestore() {
    const isConfirmed = await confirm({
      title: `Restore revision ${revision.number}?`,
      message: 'It becomes the current text. The text it replaces stays in Revisions.',
      confirmLabel: 'Restore',
    });
    if (isConfirmed) {
      restoreRevision.mutate(revision.id, {
        onSuccess: () => finishForm(`Revision ${revision.number} restored`),
        onError: (error) => showErrorToast(error),
      });
    }
  }

  return (
    <Button
      label={isCurrent ? 'This is the current revision' : 'Restore this revision'}
      disabled={isCurrent}
      isLoading={restoreRevision.isPending}
      requiresConnection
      onPress={() => void confirmRestore()}
    />
  );
}

export function RevisionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRevision(id);

  return (
    <QueryScreen
      title={query.data ? `Revision ${query.data.number}` : 'Revision'}
      query={query}
      footer={query.data && <RestoreButton revision={query.data} />}
    >
      {(revision) => (
        <>
          <ArticleHeading
            {...revision}
            caption={`Saved by ${revision.author.name} on ${formatDate(revision.createdAt)}`}
          />
          <Divider />
          <Markdown text={revision.body} />
        </>
      )}
    </QueryScreen>
  );
}
