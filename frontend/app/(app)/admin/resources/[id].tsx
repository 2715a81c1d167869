export { EditResourceScreen as default } from '@/features/toolbox/screens/EditResourceScreen';
