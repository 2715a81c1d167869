export { EditResourceScreen as default } from '@/features/toolbox/admin/EditResourceScreen';
