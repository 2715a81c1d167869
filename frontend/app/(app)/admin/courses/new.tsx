export { NewCourseScreen as default } from '@/features/training/admin/NewCourseScreen';
