export { AssignCourseScreen as default } from '@/features/training/admin/AssignCourseScreen';
