export { SpacesScreen as default } from '@/features/bookings/screens/SpacesScreen';
