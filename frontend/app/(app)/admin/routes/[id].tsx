export { EditRouteScreen as default } from '@/features/escalations/screens/EditRouteScreen';
