export { RecordScreen as default } from '@/features/compliance/screens/RecordScreen';
