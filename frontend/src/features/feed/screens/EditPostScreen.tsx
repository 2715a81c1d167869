import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen } from '@/components/FormScreen';
import { Notice } from '@/components/Notice';
import { navigateBack } from '@/components/PageHeader';
import { QueryFormLoader } from '@/components/QueryFormLoader';

import { LockedPoll } from '../components/LockedPoll';
import { PostFields } from '../components/PostFields';
import { FEED_ERROR_MESSAGES } from '../errorMessages';
import { countVotes } from '../poll';
import type { Post } from '../postCache';
import { createPostSchema, getContentFields, getPostValues } from '../postForm';
import { useLatestPost, useUpdatePost } from '../queries';

const TITLE = 'Edit post';

export function EditPostScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const postQuery = useLatestPost(id);

  return (
    <QueryFormLoader title={TITLE} query={postQuery}>
      {(post) => <EditPostForm initialPost={post} />}
    </QueryFormLoader>
  );
}

function EditPostForm({ initialPost }: { initialPost: Post }) {
  // A refetch must not move the base revision under the text being edited.
  const [post] = useState(initialPost);
  const savedValues = getPostValues(post);
  const form = useForm({
    resolver: zodResolver(createPostSchema(savedValues)),
    defaultValues: savedValues,
  });
  const updatePost = useUpdatePost(post.id);
  const isPollLocked = countVotes(post.pollOptions) > 0;

  return (
    <FormScreen
      title={TITLE}
      subtitle="It will be marked as edited"
      form={form}
      mutation={updatePost}
      errorMessages={FEED_ERROR_MESSAGES}
      submitLabel="Save"
      onSubmit={(values) =>
        updatePost.mutate(
          { baseRevision: post.revision, ...getContentFields(values) },
          { onSuccess: navigateBack },
        )
      }
    >
      {isPollLocked && <LockedPoll post={post} />}
      {post.type === 'event' && (
        <Notice message="If you change the time or location, people who are going or might go are notified." />
      )}
      <PostFields control={form.control} isPollLocked={isPollLocked} />
    </FormScreen>
  );
}
