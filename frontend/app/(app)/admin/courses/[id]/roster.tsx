export { RosterScreen as default } from '@/features/training/admin/RosterScreen';
