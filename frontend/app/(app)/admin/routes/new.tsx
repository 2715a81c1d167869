export { NewRouteScreen as default } from '@/features/escalations/screens/NewRouteScreen';
