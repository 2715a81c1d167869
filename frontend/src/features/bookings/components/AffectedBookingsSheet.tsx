import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

import { formatDatedSlotRange } from '../format';
import type { AffectedBookings, SpaceDetail } from '../spaceQueries';

type AffectedBookingsSheetProps = {
  space: SpaceDetail;
  bookings: AffectedBookings;
  isArchiving: boolean;
  onConfirm: () => void;
  onClose: () => void;
};

export function AffectedBookingsSheet({
  space,
  bookings: { items, totalCount },
  isArchiving,
  onConfirm,
  onClose,
}: AffectedBookingsSheetProps) {
  const action = isArchiving ? 'Archive' : 'Save';
  const countText = totalCount === 1 ? '1 booking' : `${totalCount} bookings`;
  return (
    <Sheet
      isOpen
      title={isArchiving ? `Archive ${space.name}?` : 'Shorten the opening hours?'}
      subtitle={isArchiving ? 'It leaves the floor grid. You can restore it later.' : space.name}
      onClose={onClose}
    >
      {totalCount > 0 ? (
        <Notice tone="warning" message={`This cancels ${countText}. Each owner will be told.`} />
      ) : (
        <Notice tone="success" message="It has no upcoming bookings." />
      )}
      <ListGroup>
        {items.map((booking) => (
          <ListItem
            key={booking.id}
            leading={<Avatar name={booking.ownerName} />}
            title={booking.ownerName}
            subtitle={formatDatedSlotRange(booking, space.office.timeZone)}
          />
        ))}
      </ListGroup>
      {totalCount > items.length && (
        <Text variant="caption" tone="muted" align="center">
          and {totalCount - items.length} more
        </Text>
      )}
      <Button
        variant="destructive"
        label={totalCount > 0 ? `${action} and cancel ${countText}` : action}
        onPress={onConfirm}
        requiresConnection
      />
    </Sheet>
  );
}
