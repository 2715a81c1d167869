export { RosterImportScreen as default } from '@/features/directory/screens/RosterImportScreen';
