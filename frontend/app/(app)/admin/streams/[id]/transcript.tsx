export { TranscriptFormScreen as default } from '@/features/streams/screens/TranscriptFormScreen';
