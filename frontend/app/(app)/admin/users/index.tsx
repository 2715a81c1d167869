export { UsersScreen as default } from '@/features/directory/admin/UsersScreen';
