import { router } from 'expo-router';

import { ListScreen } from '@/components/ListScreen';
import { OfflineHint } from '@/components/OfflineHint';
import { formatDayLabel } from '@/lib/dates';

import { BookingCard } from '../components/BookingCard';
import { useMyBookings } from '../queries';
import { useCurrentTime } from '../useCurrentTime';

export function MyBookingsScreen() {
  const list = useMyBookings();
  const now = useCurrentTime();
  // The offline copy can hold bookings that have since ended.
  const items = list.items.filter((booking) => Date.parse(booking.end) > now);

  return (
    <ListScreen
      title="My bookings"
      list={{ ...list, items }}
      header={items.length > 0 && <OfflineHint message="Reconnect to cancel a booking." />}
      getSectionTitle={(booking) => formatDayLabel(booking.start, booking.space.office.timeZone)}
      renderItem={(booking) => <BookingCard key={booking.id} booking={booking} now={now} />}
      empty={{
        icon: 'calendar',
        title: 'No bookings',
        message: 'What you book appears here.',
        action: { label: 'Book a room', onPress: () => router.dismissTo('/bookings') },
      }}
    />
  );
}
