export { ModuleScreen as default } from '@/features/training/screens/ModuleScreen';
