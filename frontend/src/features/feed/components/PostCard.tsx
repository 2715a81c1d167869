import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { MediaImage } from '@/features/media/components/MediaImage';
import { opacities, spacing, type Accent } from '@/theme/tokens';

import { describePost } from '../labels';
import type { Post } from '../postCache';
import { EventPanel } from './EventPanel';
import { PollPanel } from './PollPanel';
import { PostBody } from './PostBody';
import { PostFooter } from './PostFooter';
import { PostHeader } from './PostHeader';
import { PostMustRead } from './PostMustRead';

interface PostCardProps {
  post: Post;
  /** The card on the post's own screen: expanded, with the full image. */
  isDetail?: boolean;
}

function getCardTone(post: Post): Accent {
  if (post.pinned) {
    return 'primary';
  }
  return post.type === 'announcement' ? 'info' : 'neutral';
}

export const PostCard = memo(function PostCard({ post, isDetail = false }: PostCardProps) {
  const { eventStart, eventEnd } = post;
  const openPost = isDetail ? undefined : () => router.push(`/posts/${post.id}`);

  return (
    <Card tone={getCardTone(post)} style={styles.card}>
      {/* Not one element to a screen reader, which must reach the links; the footer opens the post. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={openPost}
        style={({ pressed }) => [styles.summary, pressed && !isDetail && styles.pressed]}
      >
        {isDetail && post.author.active ? (
          <Touchable
            accessibilityLabel={`${post.author.name}, ${describePost(post)}. View profile`}
            onPress={() => router.push(`/directory/${post.authorId}`)}
          >
            <PostHeader post={post} />
          </Touchable>
        ) : (
          <PostHeader post={post} />
        )}
        <PostBody post={post} isCollapsible={!isDetail} />
      </Pressable>
      {post.imageUrl && (
        <MediaImage
          url={post.imageUrl}
          size={isDetail ? 'full' : 'thumbnail'}
          accessibilityLabel={`Photo from ${post.author.name}`}
        />
      )}
      {post.type === 'poll' && <PollPanel post={post} />}
      {eventStart && eventEnd && <EventPanel post={post} start={eventStart} end={eventEnd} />}
      {post.mustRead && <PostMustRead key={post.id} post={post} state={post.mustRead} />}
      <PostFooter post={post} onOpen={openPost} />
    </Card>
  );
});

const styles = StyleSheet.create({
  // The footer's touch targets supply the rest of the bottom padding.
  card: { paddingBottom: spacing.xs },
  summary: { gap: spacing.md },
  pressed: { opacity: opacities.pressed },
});
