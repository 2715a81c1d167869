export { UserScreen as default } from '@/features/directory/admin/UserScreen';
