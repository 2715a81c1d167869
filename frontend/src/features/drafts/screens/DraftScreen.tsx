import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useIsOffline } from '@/api/useIsOffline';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { copyText } from '@/components/clipboard';
import { useConfirm } from '@/components/DialogProvider';
import { finishForm } from '@/components/finishForm';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { QueryFormLoader } from '@/components/QueryFormLoader';
import { Row } from '@/components/Row';
import { showErrorToast } from '@/components/ToastHost';

import { WordingCheck } from '../components/WordingCheck';
import { COPY_KINDS, DRAFT_LABEL, formatCharacterCount } from '../copyKinds';
import { MAX_DRAFT_LENGTH, useDeleteDraft, useDraft, useUpdateDraft, type Draft } from '../queries';
import { shareDraftText } from '../sharing';

const draftSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Write something, or delete the draft.')
    .max(MAX_DRAFT_LENGTH, `Keep it to ${MAX_DRAFT_LENGTH.toLocaleString()} characters or fewer.`),
});

function DraftForm({ draft }: { draft: Draft }) {
  const form = useForm({
    resolver: zodResolver(draftSchema),
    values: { text: draft.text },
    resetOptions: { keepDirtyValues: true },
  });
  const text = useWatch({ control: form.control, name: 'text' }).trim();
  const updateDraft = useUpdateDraft(draft.id);
  const deleteDraft = useDeleteDraft(draft.id);
  const confirm = useConfirm();
  const isOffline = useIsOffline();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this draft?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteDraft.mutate(undefined, {
        onSuccess: () => finishForm('Draft deleted'),
        onError: (error) => showErrorToast(error),
      });
    }
  }

  return (
    <FormScreen
      title={COPY_KINDS[draft.kind].label}
      actions={
        <IconButton
          icon="trash-2"
          accessibilityLabel="Delete draft"
          isLoading={deleteDraft.isPending}
          disabled={isOffline}
          onPress={() => void confirmDeletion()}
        />
      }
      form={form}
      mutation={updateDraft}
      submitLabel="Save changes"
      isSubmitDisabled={text === draft.text}
      hasDiscardGuard={deleteDraft.isIdle || deleteDraft.isError}
      onSubmit={(values) =>
        updateDraft.mutate(values, { onSuccess: () => finishForm('Draft saved') })
      }
    >
      <Row>
        <Badge label={DRAFT_LABEL} tone="success" icon="zap" />
      </Row>
      <FormTextField
        control={form.control}
        name="text"
        label="Your copy"
        hint={formatCharacterCount(text)}
        multiline
        lineCount={9}
      />
      <Row gap="sm">
        <Button
          label="Copy"
          icon="copy"
          variant="secondary"
          size="compact"
          flex
          disabled={!text}
          onPress={() => copyText(text)}
        />
        <Button
          label="Share"
          icon="share"
          variant="secondary"
          size="compact"
          flex
          disabled={!text}
          onPress={() => shareDraftText(text)}
        />
      </Row>
      {text !== '' && text.length <= MAX_DRAFT_LENGTH && <WordingCheck text={text} />}
    </FormScreen>
  );
}

export function DraftScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryFormLoader title="Draft" query={useDraft(id)}>
      {(draft) => <DraftForm draft={draft} />}
    </QueryFormLoader>
  );
}
