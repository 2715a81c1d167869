import { useState } from 'react';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { formatCount } from '@/lib/text';

import { formatDatedSlotRange } from '../labels';
import type { AffectedBookings, SpaceDetail } from '../spaceQueries';

// Keeps the confirm button in view.
const COLLAPSED_ROW_COUNT = 3;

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
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  const action = isArchiving ? 'Archive' : 'Save';
  const countText = formatCount(totalCount, 'booking');
  return (
    <Sheet
      isOpen
      title={isArchiving ? `Archive ${space.name}?` : 'Shorten the opening hours?'}
      subtitle={isArchiving ? 'It leaves the floor grid. You can restore it later.' : space.name}
      onClose={onClose}
    >
      {totalCount > 0 ? (
        <Notice tone="warning" message={`This cancels ${countText}. Owners are notified.`} />
      ) : (
        <Notice tone="success" message="It has no upcoming bookings." />
      )}
      <ListGroup>
        {visibleItems.map((booking) => (
          <ListItem
            key={booking.id}
            leading={<Avatar name={booking.ownerName} />}
            title={booking.ownerName}
            subtitle={formatDatedSlotRange(booking, space.office.timeZone)}
          />
        ))}
      </ListGroup>
      {visibleItems.length < items.length && (
        <TextLink
          icon="chevron-down"
          label={`Show ${items.length - visibleItems.length} more`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && totalCount > items.length && (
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
