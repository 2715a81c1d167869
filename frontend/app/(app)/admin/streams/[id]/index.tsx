export { ManageStreamScreen as default } from '@/features/streams/admin/ManageStreamScreen';
