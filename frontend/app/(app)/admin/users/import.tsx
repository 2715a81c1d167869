export { RosterImportScreen as default } from '@/features/directory/admin/RosterImportScreen';
