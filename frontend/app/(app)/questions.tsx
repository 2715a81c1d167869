export { MyQuestionsScreen as default } from '@/features/escalations/screens/MyQuestionsScreen';
