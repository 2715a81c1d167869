export { StreamsScreen as default } from '@/features/streams/screens/StreamsScreen';
