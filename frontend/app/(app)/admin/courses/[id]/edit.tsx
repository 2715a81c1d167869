export { EditCourseScreen as default } from '@/features/training/screens/EditCourseScreen';
