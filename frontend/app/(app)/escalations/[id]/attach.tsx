export { AttachQuestionScreen as default } from '@/features/escalations/screens/AttachQuestionScreen';
