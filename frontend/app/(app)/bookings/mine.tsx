export { MyBookingsScreen as default } from '@/features/bookings/screens/MyBookingsScreen';
