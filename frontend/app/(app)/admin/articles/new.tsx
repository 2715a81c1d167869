export { NewArticleScreen as default } from '@/features/knowledge/screens/NewArticleScreen';
