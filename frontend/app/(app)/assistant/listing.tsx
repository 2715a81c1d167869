export { ListingFormScreen as default } from '@/features/assistant/screens/ListingFormScreen';
