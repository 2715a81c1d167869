export { DraftsScreen as default } from '@/features/drafts/screens/DraftsScreen';
