export { RoomBookingsScreen as default } from '@/features/analytics/screens/RoomBookingsScreen';
