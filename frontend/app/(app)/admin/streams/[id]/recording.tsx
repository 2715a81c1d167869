export { RecordingFormScreen as default } from '@/features/streams/admin/RecordingFormScreen';
