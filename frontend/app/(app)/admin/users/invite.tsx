export { InviteScreen as default } from '@/features/directory/screens/InviteScreen';
