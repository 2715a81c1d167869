import { router } from 'expo-router';
import { useState } from 'react';

import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/DialogProvider';
import { IconButton } from '@/components/IconButton';
import { showErrorToast, showToast } from '@/components/ToastHost';

import { useUpdateArticle, type Article } from '../queries';

function useStatusChange({ id, revision }: Article) {
  const updateArticle = useUpdateArticle(id);
  // The row that started the change can unmount before it ends, which drops `mutate` callbacks.
  function changeStatus(status: { published: boolean } | { archived: boolean }, message: string) {
    updateArticle.mutateAsync({ ...status, baseRevision: revision }).then(
      () => showToast({ type: 'success', message }),
      (error: unknown) =>
        showErrorToast(error, {
          article_changed: 'Someone just edited this article. Read it again first.',
        }),
    );
  }
  return { changeStatus, isPending: updateArticle.isPending };
}

export function PublishButton({ article }: { article: Article }) {
  const { changeStatus, isPending } = useStatusChange(article);
  return (
    <Button
      label="Publish"
      isLoading={isPending}
      requiresConnection
      onPress={() => changeStatus({ published: true }, 'Article published')}
    />
  );
}

export function ArticleAdminActions({ article }: { article: Article }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { changeStatus } = useStatusChange(article);
  const confirm = useConfirm();
  const adminPath = `/admin/articles/${article.id}` as const;

  function confirmWithdrawal(verb: string) {
    return confirm({
      title: `${verb} this article?`,
      message: 'Agents won’t see it and the assistant won’t answer from it. Its history is kept.',
      confirmLabel: verb,
      isDestructive: true,
    });
  }

  async function unpublishArticle() {
    if (await confirmWithdrawal('Unpublish')) {
      changeStatus({ published: false }, 'Moved to drafts');
    }
  }

  async function archiveArticle() {
    if (await confirmWithdrawal('Archive')) {
      changeStatus({ archived: true }, 'Article archived');
    }
  }

  return (
    <>
      <IconButton
        icon="edit-2"
        accessibilityLabel="Edit article"
        onPress={() => router.push(`${adminPath}/edit`)}
      />
      <IconButton
        icon="more-horizontal"
        accessibilityLabel="Manage article"
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        title="Manage article"
        subtitle={article.title}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          {
            label: 'Revisions',
            description: 'See who changed it, or restore a version',
            icon: 'clock',
            onPress: () => router.push(`${adminPath}/revisions`),
          },
          {
            label: 'Phrasings',
            description: 'Other ways agents ask for this',
            icon: 'message-circle',
            onPress: () => router.push(`${adminPath}/phrasings`),
          },
          article.published && {
            label: 'Unpublish',
            icon: 'eye-off',
            requiresConnection: true,
            onPress: () => void unpublishArticle(),
          },
          article.archived && {
            label: 'Move to drafts',
            icon: 'rotate-ccw',
            requiresConnection: true,
            onPress: () => changeStatus({ archived: false }, 'Moved to drafts'),
          },
          !article.archived && {
            label: 'Archive',
            icon: 'archive',
            isDestructive: true,
            requiresConnection: true,
            onPress: () => void archiveArticle(),
          },
        ]}
      />
    </>
  );
}
