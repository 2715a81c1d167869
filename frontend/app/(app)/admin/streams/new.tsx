export { NewStreamScreen as default } from '@/features/streams/screens/NewStreamScreen';
