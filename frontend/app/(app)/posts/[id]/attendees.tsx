export { AttendeesScreen as default } from '@/features/feed/screens/AttendeesScreen';
