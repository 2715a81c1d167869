export { TimelineScreen as default } from '@/features/bookings/screens/TimelineScreen';
