export { TranscriptFormScreen as default } from '@/features/streams/admin/TranscriptFormScreen';
