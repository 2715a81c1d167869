export { NewResourceScreen as default } from '@/features/toolbox/admin/NewResourceScreen';
