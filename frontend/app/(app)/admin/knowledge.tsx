export { AdminKnowledgeScreen as default } from '@/features/knowledge/screens/AdminKnowledgeScreen';
