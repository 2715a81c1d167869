export { CourseScreen as default } from '@/features/training/admin/CourseScreen';
