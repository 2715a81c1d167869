export { StartConversationScreen as default } from '@/features/messages/screens/StartConversationScreen';
