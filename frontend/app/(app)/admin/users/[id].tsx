export { UserScreen as default } from '@/features/directory/screens/UserScreen';
