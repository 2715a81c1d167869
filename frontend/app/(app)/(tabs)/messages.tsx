export { ConversationsScreen as default } from '@/features/messages/screens/ConversationsScreen';
