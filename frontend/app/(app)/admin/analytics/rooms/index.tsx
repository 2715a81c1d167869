export { RoomUtilisationScreen as default } from '@/features/analytics/screens/RoomUtilisationScreen';
