export { EditProfileScreen as default } from '@/features/directory/screens/EditProfileScreen';
