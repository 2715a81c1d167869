export { RecordingFormScreen as default } from '@/features/streams/screens/RecordingFormScreen';
