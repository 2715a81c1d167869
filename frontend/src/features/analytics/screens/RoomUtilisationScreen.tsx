import { router } from 'expo-router';

import { ListScreen } from '@/components/ListScreen';

import { PercentRow } from '../components/PercentRow';
import { describeBookedHours } from '../labels';
import { openRoomBookings } from '../navigation';
import { useRoomUtilisation } from '../queries';
import { usePeriod } from '../usePeriod';

export function RoomUtilisationScreen() {
  const { days, periodControl } = usePeriod();
  return (
    <ListScreen
      title="Room utilisation"
      subtitle="Busiest first"
      toolbar={periodControl}
      list={useRoomUtilisation(days)}
      isGrouped
      renderItem={(room) => (
        <PercentRow
          title={room.name}
          caption={`${room.officeName} · ${describeBookedHours(room.bookedMinutes, room.openMinutes)}`}
          percent={room.percent}
          tone="primary"
          isInset
          onPress={() => openRoomBookings(room, days)}
        />
      )}
      empty={{
        icon: 'layout',
        title: 'No rooms yet',
        message: 'Add a room to see how much of its open time is booked.',
        action: { label: 'Open Spaces', onPress: () => router.push('/admin/spaces') },
      }}
    />
  );
}
