export { EditLicenseScreen as default } from '@/features/licenses/screens/LicenseFormScreens';
