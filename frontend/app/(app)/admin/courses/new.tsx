export { NewCourseScreen as default } from '@/features/training/screens/NewCourseScreen';
