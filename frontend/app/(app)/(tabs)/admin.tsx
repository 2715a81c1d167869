export { AdminDashboardScreen as default } from '@/features/home/screens/AdminDashboardScreen';
