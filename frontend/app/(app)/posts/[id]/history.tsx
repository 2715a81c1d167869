export { PostHistoryScreen as default } from '@/features/feed/screens/PostHistoryScreen';
