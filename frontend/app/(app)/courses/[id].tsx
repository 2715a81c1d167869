export { CourseLinkScreen as default } from '@/features/training/screens/CourseLinkScreen';
