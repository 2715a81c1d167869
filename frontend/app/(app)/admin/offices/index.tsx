export { GroupsScreen as default } from '@/features/directory/screens/GroupsScreen';
