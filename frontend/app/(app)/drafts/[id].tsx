export { DraftScreen as default } from '@/features/drafts/screens/DraftScreen';
