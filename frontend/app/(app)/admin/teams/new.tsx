export { NewTeamScreen as default } from '@/features/directory/admin/TeamScreens';
