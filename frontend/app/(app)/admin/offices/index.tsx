export { GroupsScreen as default } from '@/features/directory/admin/GroupsScreen';
