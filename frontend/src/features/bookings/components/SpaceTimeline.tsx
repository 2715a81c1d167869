import { useMemo } from 'react';

import { isAdmin, useCurrentProfile } from '@/api/session';
import { useIsOffline } from '@/api/useIsOffline';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';

import { SLOT_TAKEN_MESSAGE } from '../errorMessages';
import {
  formatCapacity,
  formatDatedSlotRange,
  formatDay,
  formatOpeningHours,
  formatScheduleDay,
  formatSlotRange,
  joinDetails,
} from '../labels';
import type { ScheduledBooking, SlotRange, SpaceSchedule } from '../queries';
import { buildSlots, getNextOpenDay, selectSlot } from '../slots';
import { useConfirmedCancellation } from '../useConfirmedCancellation';
import { useCurrentTime } from '../useCurrentTime';
import { useSlotSelection } from '../useSlotSelection';
import { AlternativeList } from './AlternativeList';
import { SelectionSummary } from './SelectionSummary';
import { SlotTimeline } from './SlotTimeline';

type SpaceTimelineProps = {
  schedule: SpaceSchedule;
  day: string;
  timeZone: string;
  savedAt: number;
  initialRange: SlotRange | undefined;
  onRefresh: () => Promise<unknown>;
  onChangeDay: (day: string) => void;
  onChooseAlternative: (spaceId: string, range: SlotRange) => void;
};

export function SpaceTimeline({
  schedule,
  day,
  timeZone,
  savedAt,
  initialRange,
  onRefresh,
  onChangeDay,
  onChooseAlternative,
}: SpaceTimelineProps) {
  const { space } = schedule;
  const profile = useCurrentProfile();
  const isOffline = useIsOffline();
  const now = useCurrentTime();
  const slots = useMemo(() => buildSlots(schedule, now), [schedule, now]);
  const { selection, selectRange, confirmSelection, isTaken, isConfirming, errorMessage } =
    useSlotSelection(space.id, schedule.bookings, initialRange);
  const { requestCancellation, pendingBookingId } = useConfirmedCancellation();
  const frameProps = {
    title: space.name,
    subtitle: joinDetails(formatScheduleDay(day, timeZone), formatCapacity(space)),
    savedAt,
  };

  function renderCancelButton(booking: ScheduledBooking) {
    if (Date.parse(booking.start) <= now || !(booking.isMine || isAdmin(profile))) {
      return null;
    }
    const ownerLines = booking.isMine ? [] : [`${booking.ownerName} will be told.`];
    const detailLines = [space.name, formatDatedSlotRange(booking, timeZone), ...ownerLines];
    return (
      <IconButton
        icon="x"
        variant="plain"
        accessibilityLabel={`Cancel booking, ${formatSlotRange(booking, timeZone)}`}
        disabled={isOffline}
        isLoading={pendingBookingId === booking.id}
        onPress={() => requestCancellation(booking.id, detailLines)}
      />
    );
  }

  if (slots.every((slot) => slot.isPast)) {
    const nextOpenDay = getNextOpenDay(day, space.openWeekdays);
    return (
      <Screen {...frameProps}>
        <EmptyState
          icon="moon"
          title={slots.length > 0 ? 'Closed for the day' : 'Not open this day'}
          message={`Opening hours: ${formatOpeningHours(space)}`}
          action={{
            label: `See ${formatDay(nextOpenDay)}`,
            onPress: () => onChangeDay(nextOpenDay),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...frameProps}
      footer={
        <SelectionSummary
          spaceName={space.name}
          timeZone={timeZone}
          selection={selection}
          errorMessage={errorMessage}
          isConfirming={isConfirming}
          onClear={() => selectRange(undefined)}
          onConfirm={confirmSelection}
        />
      }
    >
      <SlotTimeline
        slots={slots}
        now={now}
        timeZone={timeZone}
        selection={selection}
        onPressSlot={(slot) => selectRange(selectSlot(slots, selection, slot))}
        onRefresh={onRefresh}
        renderBookingAction={renderCancelButton}
      />
      {selection && (
        <Sheet
          isOpen={isTaken}
          title={SLOT_TAKEN_MESSAGE}
          subtitle={`${space.name} was booked a moment ago.`}
          onClose={() => selectRange(undefined)}
        >
          <AlternativeList
            space={space}
            range={selection}
            timeZone={timeZone}
            onChoose={onChooseAlternative}
          />
        </Sheet>
      )}
    </Screen>
  );
}
