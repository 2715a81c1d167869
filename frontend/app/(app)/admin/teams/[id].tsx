export { EditTeamScreen as default } from '@/features/directory/screens/TeamScreens';
