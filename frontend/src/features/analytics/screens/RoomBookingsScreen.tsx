import { useLocalSearchParams } from 'expo-router';

import { Avatar } from '@/components/Avatar';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { formatDuration, formatSlotRange } from '@/features/bookings/labels';
import { formatDayLabel } from '@/lib/dates';

import { useRoomBookings } from '../queries';
import { usePeriod } from '../usePeriod';

export function RoomBookingsScreen() {
  const { id, name = 'Room' } = useLocalSearchParams<{ id: string; name?: string }>();
  const { days, periodControl } = usePeriod();
  return (
    <ListScreen
      title={name}
      subtitle="Confirmed bookings"
      toolbar={periodControl}
      list={useRoomBookings(id, days)}
      isGrouped
      getSectionTitle={({ start, timeZone }) => formatDayLabel(start, timeZone)}
      renderItem={(booking) => (
        <ListItem
          leading={<Avatar name={booking.name} photoUrl={booking.photoUrl} />}
          title={booking.name}
          subtitle={formatSlotRange(booking, booking.timeZone)}
          value={formatDuration(booking)}
        />
      )}
      empty={{
        icon: 'calendar',
        title: 'No bookings in this period',
        message: 'Cancelled bookings aren’t counted.',
      }}
    />
  );
}
