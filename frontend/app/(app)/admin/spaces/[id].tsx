export { EditSpaceScreen as default } from '@/features/bookings/screens/EditSpaceScreen';
