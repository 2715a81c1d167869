export { StreamScreen as default } from '@/features/streams/screens/StreamScreen';
