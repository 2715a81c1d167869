export { MustReadScreen as default } from '@/features/compliance/screens/MustReadScreen';
