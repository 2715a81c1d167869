export { NewConversationScreen as default } from '@/features/messages/screens/NewConversationScreen';
