export { CourseCompletionScreen as default } from '@/features/analytics/screens/CourseCompletionScreen';
