export { EditPostScreen as default } from '@/features/feed/screens/EditPostScreen';
