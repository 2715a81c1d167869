export { NewTeamScreen as default } from '@/features/directory/screens/TeamScreens';
