import { router } from 'expo-router';

import type { Schemas } from '@/api/types';

export function openRoomBookings({ id, name }: Schemas['RoomUtilisation'], days: number): void {
  router.push({ pathname: '/admin/analytics/rooms/[id]', params: { id, name, days } });
}
