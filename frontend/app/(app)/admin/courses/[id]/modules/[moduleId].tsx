export { EditModuleScreen as default } from '@/features/training/screens/EditModuleScreen';
