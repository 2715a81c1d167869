export { CoursesScreen as default } from '@/features/training/screens/CoursesScreen';
