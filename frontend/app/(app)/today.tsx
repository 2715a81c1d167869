export { TodayScreen as default } from '@/features/compliance/screens/TodayScreen';
