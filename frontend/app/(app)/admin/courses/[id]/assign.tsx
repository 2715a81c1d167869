export { AssignCourseScreen as default } from '@/features/training/screens/AssignCourseScreen';
