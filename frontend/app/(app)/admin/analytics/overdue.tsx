export { OverdueTrainingScreen as default } from '@/features/analytics/screens/OverdueTrainingScreen';
