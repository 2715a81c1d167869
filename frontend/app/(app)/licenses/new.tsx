export { NewLicenseScreen as default } from '@/features/licenses/screens/LicenseFormScreens';
