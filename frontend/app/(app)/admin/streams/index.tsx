export { AdminStreamsScreen as default } from '@/features/streams/screens/AdminStreamsScreen';
