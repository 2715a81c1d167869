export { EditOfficeScreen as default } from '@/features/directory/admin/OfficeScreens';
