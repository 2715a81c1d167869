export { ResourceScreen as default } from '@/features/toolbox/screens/ResourceScreen';
