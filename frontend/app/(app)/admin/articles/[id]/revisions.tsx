export { RevisionsScreen as default } from '@/features/knowledge/screens/RevisionsScreen';
