import { router } from 'expo-router';
import { useState } from 'react';

import { isAdmin, isStaffOrAdmin, useCurrentProfile } from '@/api/session';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { useConfirm } from '@/components/DialogProvider';
import { finishForm } from '@/components/finishForm';
import { IconButton } from '@/components/IconButton';

import { showFeedError } from '../errorMessages';
import { canManage } from '../permissions';
import type { Post } from '../postCache';
import { useDeletePost, useUpdatePost } from '../queries';

/** Renders nothing for a reader who has no action. */
export function PostMenu({ post }: { post: Post }) {
  const profile = useCurrentProfile();
  const confirm = useConfirm();
  const updatePost = useUpdatePost(post.id);
  const deletePost = useDeletePost(post.id);
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this post?',
      message:
        post.type === 'event'
          ? 'It disappears for everyone. If the event is still ahead, attendees are told it’s cancelled.'
          : 'It disappears for everyone, along with its comments.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletePost.mutate(undefined, {
        onSuccess: () => finishForm('Post deleted'),
      });
    }
  }

  const actions: (SheetAction | false)[] = [
    canManage(profile, post) &&
      !post.isPollClosed && {
        label: 'Edit',
        icon: 'edit-2',
        requiresConnection: true,
        onPress: () => router.push(`/posts/${post.id}/edit`),
      },
    isAdmin(profile) && {
      label: post.pinned ? 'Unpin' : 'Pin to top',
      icon: 'bookmark',
      requiresConnection: true,
      onPress: () => updatePost.mutate({ pinned: !post.pinned }, { onError: showFeedError }),
    },
    isStaffOrAdmin(profile) &&
      post.revision > 1 && {
        label: 'Edit history',
        icon: 'clock',
        onPress: () => router.push(`/posts/${post.id}/history`),
      },
    canManage(profile, post) && {
      label: 'Delete post',
      icon: 'trash-2',
      isDestructive: true,
      requiresConnection: true,
      onPress: () => void confirmDeletion(),
    },
  ];

  if (!actions.some(Boolean)) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="more-horizontal"
        accessibilityLabel="Post actions"
        isLoading={updatePost.isPending || deletePost.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title="Post"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={actions}
      />
    </>
  );
}
