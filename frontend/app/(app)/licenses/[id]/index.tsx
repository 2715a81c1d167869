export { LicenseScreen as default } from '@/features/licenses/screens/LicenseScreen';
