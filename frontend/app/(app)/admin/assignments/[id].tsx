export { ExtendAssignmentScreen as default } from '@/features/training/screens/ExtendAssignmentScreen';
