export { HistoryScreen as default } from '@/features/assistant/screens/HistoryScreen';
