export { NewOfficeScreen as default } from '@/features/directory/admin/OfficeScreens';
