export { ChatsScreen as default } from '@/features/analytics/screens/ChatsScreen';
