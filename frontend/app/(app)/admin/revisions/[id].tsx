export { RevisionScreen as default } from '@/features/knowledge/screens/RevisionScreen';
