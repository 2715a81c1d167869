export { CoursesScreen as default } from '@/features/training/admin/CoursesScreen';
