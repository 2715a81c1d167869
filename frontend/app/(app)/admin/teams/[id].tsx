export { EditTeamScreen as default } from '@/features/directory/admin/TeamScreens';
