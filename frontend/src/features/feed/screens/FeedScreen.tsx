import type { FlashListRef } from '@shopify/flash-list';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useRef } from 'react';

import { isAdmin, isStaffOrAdmin, useCurrentProfile } from '@/api/session';
import { Button } from '@/components/Button';
import { ListScreen } from '@/components/ListScreen';
import { TodayCard } from '@/features/compliance/components/TodayCard';
import { useToday } from '@/features/compliance/useToday';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { SearchButton } from '@/features/search/components/SearchButton';
import { LiveBanner } from '@/features/streams/components/LiveBanner';

import { PostCard } from '../components/PostCard';
import { getGreeting } from '../greeting';
import { useHasNewPosts, usePostEvents } from '../liveUpdates';
import type { Post } from '../postCache';
import { usePosts } from '../queries';

const NEW_POST_ACTION = {
  accessibilityLabel: 'New post',
  onPress: () => router.push('/posts/new'),
};
// The empty feed is the first screen of a new brokerage's admin.
const SETUP_ACTION = { label: 'Set up Keyhall', onPress: () => router.navigate('/admin') };

export function FeedScreen() {
  const profile = useCurrentProfile();
  const canPublish = isStaffOrAdmin(profile);
  const posts = usePosts();
  const today = useToday();
  const hasNewPosts = useHasNewPosts(posts.items);
  const listRef = useRef<FlashListRef<Post>>(null);
  const now = dayjs();
  usePostEvents();

  function showNewPosts() {
    listRef.current?.scrollToTop({ animated: true });
    void posts.refetch();
  }

  return (
    <ListScreen
      overline={now.format('dddd, MMMM D')}
      title={getGreeting(now.hour())}
      actions={
        <>
          <SearchButton />
          <NotificationBell />
        </>
      }
      toolbar={
        hasNewPosts && (
          <Button
            label="New posts"
            icon="arrow-up"
            variant="tonal"
            size="compact"
            onPress={showNewPosts}
          />
        )
      }
      floatingAction={canPublish ? NEW_POST_ACTION : undefined}
      header={
        <>
          <TodayCard items={today.data} />
          <LiveBanner />
        </>
      }
      onRefresh={() => Promise.all([posts.refetch(), today.refetch()])}
      list={posts}
      listRef={listRef}
      renderItem={(post) => <PostCard post={post} />}
      getItemType={(post) => post.type}
      empty={{
        icon: 'radio',
        title: 'No posts yet',
        message: canPublish
          ? 'Tap + to share the first one.'
          : 'Updates, events and polls from your brokerage will appear here.',
        action: isAdmin(profile) ? SETUP_ACTION : undefined,
      }}
    />
  );
}
