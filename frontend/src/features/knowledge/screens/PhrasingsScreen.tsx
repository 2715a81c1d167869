import { useLocalSearchParams } from 'expo-router';

import type { Schemas } from '@/api/types';
import { useIsOffline } from '@/api/useIsOffline';
import { ChatInput } from '@/components/ChatInput';
import { useConfirm } from '@/components/DialogProvider';
import { IconButton } from '@/components/IconButton';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/ToastHost';

import { MAX_PHRASING_LENGTH } from '../forms';
import { useAddPhrasing, useArticle, usePhrasings, useRemovePhrasing } from '../queries';

export function PhrasingsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const article = useArticle(id);
  const phrasings = usePhrasings(id);
  const addPhrasing = useAddPhrasing(id);
  const removePhrasing = useRemovePhrasing();
  const confirm = useConfirm();
  const isOffline = useIsOffline();

  async function submitPhrasing(text: string) {
    try {
      await addPhrasing.mutateAsync(text);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  async function confirmRemoval(phrasing: Schemas['Phrasing']) {
    const isConfirmed = await confirm({
      title: 'Remove this phrasing?',
      message: 'The assistant may no longer answer it from this article.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      removePhrasing.mutate(phrasing.id, { onError: (error) => showErrorToast(error) });
    }
  }

  return (
    <ListScreen
      title="Phrasings"
      subtitle={article.data?.title}
      header={
        <Text variant="bodySmall" tone="muted">
          The assistant answers these questions, and ones close to them, from this article.
        </Text>
      }
      list={phrasings}
      isGrouped
      renderItem={(phrasing) => (
        <ListItem
          title={phrasing.text}
          titleLineCount={0}
          trailing={
            <IconButton
              icon="trash-2"
              variant="plain"
              tone="muted"
              accessibilityLabel={`Remove ${phrasing.text}`}
              disabled={isOffline}
              onPress={() => void confirmRemoval(phrasing)}
            />
          }
        />
      )}
      empty={{
        icon: 'message-circle',
        title: 'No phrasings yet',
        message: 'Add a question the way an agent would ask it.',
      }}
      input={
        <ChatInput
          placeholder="Add a question"
          characterLimit={MAX_PHRASING_LENGTH}
          onSend={submitPhrasing}
        />
      }
    />
  );
}
