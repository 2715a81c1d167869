export { TrainingScreen as default } from '@/features/training/screens/TrainingScreen';
