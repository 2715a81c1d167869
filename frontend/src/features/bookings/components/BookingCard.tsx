import { useAddToCalendar } from '@/api/useAddToCalendar';
import { useIsOffline } from '@/api/useIsOffline';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { IconCircle } from '@/components/IconCircle';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/ToastHost';

import {
  formatDatedSlotRange,
  formatFloor,
  formatSlotRange,
  joinDetails,
  SPACE_ICONS,
} from '../labels';
import type { Booking } from '../queries';
import { useConfirmedCancellation } from '../useConfirmedCancellation';

export function BookingCard({ booking, now }: { booking: Booking; now: number }) {
  const isOffline = useIsOffline();
  const addEvent = useAddToCalendar();
  const { requestCancellation, pendingBookingId } = useConfirmedCancellation();
  const { space } = booking;
  const hasStarted = Date.parse(booking.start) <= now;
  const isViaAssistant = booking.createdVia === 'assistant';
  const detailLines = [space.name, formatDatedSlotRange(booking, space.office.timeZone)];
  const description = detailLines.join(', ');

  function addToCalendar() {
    addEvent.mutate(
      {
        path: `/bookings/${booking.id}/calendar`,
        fileName: 'booking.ics',
        event: {
          title: space.name,
          start: booking.start,
          end: booking.end,
          location: `${space.office.name}, ${formatFloor(space.floor)}`,
        },
      },
      { onError: (error) => showErrorToast(error) },
    );
  }

  return (
    <Card tone={hasStarted ? 'success' : 'neutral'}>
      <Row gap="md">
        <IconCircle icon={SPACE_ICONS[space.kind]} tone={hasStarted ? 'success' : 'primary'} />
        <Column flex gap="xxs">
          <Text variant="heading">{space.name}</Text>
          <Text variant="bodySmall" tone="neutral">
            {formatSlotRange(booking, space.office.timeZone)}
          </Text>
          <Text variant="caption" tone="muted">
            {joinDetails(space.office.name, formatFloor(space.floor))}
          </Text>
        </Column>
      </Row>
      {(hasStarted || isViaAssistant) && (
        <Row gap="sm" wrap>
          {hasStarted && <Badge label="In progress" tone="success" icon="clock" />}
          {isViaAssistant && <Badge label="Booked with the assistant" tone="success" icon="zap" />}
        </Row>
      )}
      {!hasStarted && (
        <Row gap="sm">
          <Button
            label="Add to calendar"
            accessibilityLabel={`Add to calendar: ${description}`}
            variant="tonal"
            size="compact"
            isLoading={addEvent.isPending}
            onPress={addToCalendar}
            flex
          />
          <Button
            label="Cancel"
            accessibilityLabel={`Cancel: ${description}`}
            variant="secondary"
            size="compact"
            disabled={isOffline}
            isLoading={pendingBookingId === booking.id}
            onPress={() => requestCancellation(booking.id, detailLines)}
          />
        </Row>
      )}
    </Card>
  );
}
