export { FeedScreen as default } from '@/features/feed/screens/FeedScreen';
