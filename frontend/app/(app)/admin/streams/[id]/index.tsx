export { ManageStreamScreen as default } from '@/features/streams/screens/ManageStreamScreen';
