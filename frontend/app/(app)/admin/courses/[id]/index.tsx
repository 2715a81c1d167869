export { CourseScreen as default } from '@/features/training/screens/CourseScreen';
