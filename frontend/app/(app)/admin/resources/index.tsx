export { AdminResourcesScreen as default } from '@/features/toolbox/screens/AdminResourcesScreen';
