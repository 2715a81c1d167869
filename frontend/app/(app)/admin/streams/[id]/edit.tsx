export { EditStreamScreen as default } from '@/features/streams/screens/EditStreamScreen';
