export { RosterScreen as default } from '@/features/training/screens/RosterScreen';
