import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';

import { useCurrentProfile } from '@/api/session';
import { ChatInput } from '@/components/ChatInput';
import { isUnavailableError } from '@/components/ErrorState';
import { ListScreen } from '@/components/ListScreen';
import { QueryScreen } from '@/components/QueryScreen';
import { showToast } from '@/components/ToastHost';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { formatCount } from '@/lib/text';

import { MAX_COMMENT_LENGTH, useComments, useSendComment, type Comment } from '../comments';
import { CommentRow } from '../components/CommentRow';
import { PostCard } from '../components/PostCard';
import { PostMenu } from '../components/PostMenu';
import { POST_TYPE_LABELS } from '../labels';
import { usePostEvents } from '../liveUpdates';
import { canManage } from '../permissions';
import { usePost } from '../queries';

export function PostScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useCurrentProfile();
  const postQuery = usePost(id);
  const comments = useComments(id);
  const { sendComment, isSending } = useSendComment(id);
  const listRef = useRef<FlashListRef<Comment>>(null);
  const [hasUnsentText, setHasUnsentText] = useState(false);
  const post = isUnavailableError(postQuery.error) ? undefined : postQuery.data;
  usePostEvents();
  useDiscardGuard(hasUnsentText && post !== undefined);

  if (!post) {
    return (
      <QueryScreen title="Post" query={postQuery}>
        {() => null}
      </QueryScreen>
    );
  }

  async function sendAndShowComment(body: string) {
    const isSent = await sendComment(body);
    if (isSent && comments.hasNextPage) {
      showToast({ type: 'success', message: 'Comment added at the end' });
    } else if (isSent) {
      // The new row renders first.
      requestAnimationFrame(() => listRef.current?.scrollToEnd({ animated: true }));
    }
    return isSent;
  }

  return (
    <ListScreen
      title={POST_TYPE_LABELS[post.type]}
      actions={<PostMenu post={post} />}
      savedAt={postQuery.dataUpdatedAt}
      header={<PostCard post={post} isDetail />}
      list={comments}
      listRef={listRef}
      onRefresh={() => Promise.all([postQuery.refetch(), comments.refetch()])}
      isGrouped
      getSectionTitle={() =>
        formatCount(Math.max(post.commentCount, comments.items.length), 'comment')
      }
      renderItem={(comment) => (
        <CommentRow key={comment.id} comment={comment} canModerate={canManage(profile, post)} />
      )}
      empty={{
        icon: 'message-circle',
        title: 'No comments yet',
        message: 'Be the first to reply.',
      }}
      input={
        <ChatInput
          placeholder="Add a comment"
          characterLimit={MAX_COMMENT_LENGTH}
          isSendDisabled={isSending}
          onChangeText={(text) => setHasUnsentText(text.trim() !== '')}
          onSend={sendAndShowComment}
        />
      }
    />
  );
}
