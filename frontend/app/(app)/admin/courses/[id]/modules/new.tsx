export { NewModuleScreen as default } from '@/features/training/admin/NewModuleScreen';
