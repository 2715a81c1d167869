export { NewModuleScreen as default } from '@/features/training/screens/NewModuleScreen';
