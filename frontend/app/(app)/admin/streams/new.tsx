export { NewStreamScreen as default } from '@/features/streams/admin/NewStreamScreen';
