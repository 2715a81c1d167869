export { AdminStreamsScreen as default } from '@/features/streams/admin/AdminStreamsScreen';
