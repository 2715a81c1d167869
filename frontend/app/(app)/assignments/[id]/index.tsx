export { AssignmentScreen as default } from '@/features/training/screens/AssignmentScreen';
