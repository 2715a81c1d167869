export { InboxScreen as default } from '@/features/escalations/screens/InboxScreen';
