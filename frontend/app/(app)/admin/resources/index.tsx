export { AdminResourcesScreen as default } from '@/features/toolbox/admin/AdminResourcesScreen';
