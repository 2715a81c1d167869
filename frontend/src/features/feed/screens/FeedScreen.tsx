import dayjs from 'dayjs';

import { ListScreen } from '@/components/ListScreen';

import { PostCard } from '../components/PostCard';
import { getGreeting } from '../greeting';
import { usePosts } from '../queries';

export function FeedScreen() {
  const posts = usePosts();
  const now = dayjs();

  return (
    <ListScreen
      overline={now.format('dddd, MMMM D')}
      title={getGreeting(now.hour())}
      list={posts}
      renderItem={(post) => <PostCard post={post} />}
      empty={{
        icon: 'radio',
        title: 'No posts yet',
        message: 'Updates, events and polls from your brokerage will appear here.',
      }}
    />
  );
}
