export { EditOfficeScreen as default } from '@/features/directory/screens/OfficeScreens';
