export { InviteScreen as default } from '@/features/directory/admin/InviteScreen';
