export { LicensesScreen as default } from '@/features/licenses/screens/LicensesScreen';
