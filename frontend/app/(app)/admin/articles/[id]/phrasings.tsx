export { PhrasingsScreen as default } from '@/features/knowledge/screens/PhrasingsScreen';
