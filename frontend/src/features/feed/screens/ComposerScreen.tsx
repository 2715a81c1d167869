import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';

import { hasErrorCode } from '@/api/errors';
import { isAdmin, isStaffOrAdmin, useCurrentProfile } from '@/api/session';
import { useConfirm } from '@/components/DialogProvider';
import { finishForm } from '@/components/finishForm';
import { FormScreen } from '@/components/FormScreen';
import { FormSegmentedField } from '@/components/FormSegmentedField';
import { FormSwitch } from '@/components/FormSwitch';
import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';

import { PostFields } from '../components/PostFields';
import { useDraftStorage, useSavedDraft, type Draft } from '../draft';
import { FEED_ERROR_MESSAGES } from '../errorMessages';
import { POST_TYPE_LABELS } from '../labels';
import {
  createInitialValues,
  createPostSchema,
  getContentFields,
  type PostValues,
} from '../postForm';
import { useCreatePost } from '../queries';

const TITLE = 'New post';
const TYPE_OPTIONS = Object.entries(POST_TYPE_LABELS).map(([value, label]) => ({ value, label }));
const TYPE_HINTS: Record<PostValues['type'], string> = {
  update: 'Appears in the feed, without a notification.',
  announcement: 'Sends a notification to everyone.',
  event: 'People can RSVP, and get a reminder an hour before.',
  poll: 'Votes are anonymous. The question locks at the first vote.',
};

export function ComposerScreen() {
  const profile = useCurrentProfile();
  const savedDraft = useSavedDraft();

  if (!isStaffOrAdmin(profile)) {
    return <Redirect href="/" />;
  }
  if (savedDraft.isPending) {
    return <Screen title={TITLE}>{null}</Screen>;
  }
  return <ComposerForm savedDraft={savedDraft.data ?? null} canPin={isAdmin(profile)} />;
}

function ComposerForm({ savedDraft, canPin }: { savedDraft: Draft | null; canPin: boolean }) {
  const form = useForm({
    resolver: zodResolver(createPostSchema()),
    defaultValues: savedDraft?.values ?? createInitialValues(),
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const confirm = useConfirm();
  const { getPostId, resetPostId, deleteDraft } = useDraftStorage(form, savedDraft);
  const createPost = useCreatePost(deleteDraft);
  const hasDraft = form.formState.isDirty || savedDraft !== null;

  function publishPost(values: PostValues) {
    createPost.mutate(
      { id: getPostId(), type, pinned: canPin && values.pinned, ...getContentFields(values) },
      {
        onSuccess: () => finishForm('Published'),
        onError: (error) => hasErrorCode(error, 'already_saved') && resetPostId(),
      },
    );
  }

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: 'Discard this draft?',
      message: 'What you entered will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteDraft();
      navigateBack();
    }
  }

  return (
    <FormScreen
      title={TITLE}
      subtitle={hasDraft ? 'Draft saved on this phone' : undefined}
      actions={
        hasDraft && (
          <IconButton
            icon="trash-2"
            accessibilityLabel="Discard draft"
            onPress={() => void discardDraft()}
          />
        )
      }
      form={form}
      mutation={createPost}
      errorMessages={FEED_ERROR_MESSAGES}
      hasDiscardGuard={false}
      submitLabel="Publish"
      onSubmit={publishPost}
    >
      <FormSegmentedField
        control={control}
        name="type"
        label="Type"
        options={TYPE_OPTIONS}
        hint={TYPE_HINTS[type]}
      />
      <PostFields control={control} />
      {canPin && (
        <FormSwitch
          control={control}
          name="pinned"
          label="Pin to top"
          description="Stays above newer posts until you unpin it."
        />
      )}
    </FormScreen>
  );
}
