export { DraftArticleScreen as default } from '@/features/escalations/screens/DraftArticleScreen';
