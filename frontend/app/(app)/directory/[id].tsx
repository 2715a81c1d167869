export { ProfileScreen as default } from '@/features/directory/screens/ProfileScreen';
