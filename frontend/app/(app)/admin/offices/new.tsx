export { NewOfficeScreen as default } from '@/features/directory/screens/OfficeScreens';
