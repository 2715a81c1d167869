export { AssistantScreen as default } from '@/features/assistant/screens/AssistantScreen';
