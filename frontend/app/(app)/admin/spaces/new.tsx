export { NewSpaceScreen as default } from '@/features/bookings/screens/NewSpaceScreen';
