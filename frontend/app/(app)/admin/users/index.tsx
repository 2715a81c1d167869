export { UsersScreen as default } from '@/features/directory/screens/UsersScreen';
