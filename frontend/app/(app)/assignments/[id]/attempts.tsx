export { AttemptsScreen as default } from '@/features/training/screens/AttemptsScreen';
