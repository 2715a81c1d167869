export { NewResourceScreen as default } from '@/features/toolbox/screens/NewResourceScreen';
