export { QuestionsScreen as default } from '@/features/analytics/screens/QuestionsScreen';
