export { ExtendAssignmentScreen as default } from '@/features/training/admin/ExtendAssignmentScreen';
