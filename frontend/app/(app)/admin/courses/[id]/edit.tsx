export { EditCourseScreen as default } from '@/features/training/admin/EditCourseScreen';
