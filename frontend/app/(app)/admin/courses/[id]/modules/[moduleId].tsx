export { EditModuleScreen as default } from '@/features/training/admin/EditModuleScreen';
