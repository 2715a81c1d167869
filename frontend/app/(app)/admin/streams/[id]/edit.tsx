export { EditStreamScreen as default } from '@/features/streams/admin/EditStreamScreen';
