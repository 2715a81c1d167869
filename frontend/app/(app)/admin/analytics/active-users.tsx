export { ActiveUsersScreen as default } from '@/features/analytics/screens/ActiveUsersScreen';
