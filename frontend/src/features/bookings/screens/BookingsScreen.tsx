import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { isAdmin, useCurrentProfile } from '@/api/session';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryScreen';
import { Row } from '@/components/Row';
import { getDateKey } from '@/lib/dates';

import { DaySelector } from '../components/DaySelector';
import { FloorGrid } from '../components/FloorGrid';
import { FloorGridSkeleton } from '../components/FloorGridSkeleton';
import { FloorPicker } from '../components/FloorPicker';
import { OccupancyLegend } from '../components/OccupancyLegend';
import { OfficeScope, type Office } from '../components/OfficeScope';
import { SpaceTile } from '../components/SpaceTile';
import { formatScheduleDay } from '../labels';
import { useDaySchedule, useMyBookings, type DaySchedule } from '../queries';
import { buildSlots } from '../slots';
import { useCurrentTime } from '../useCurrentTime';

export function BookingsScreen() {
  // Keeps the offline copy of My bookings current, also for someone who never opens that screen.
  useMyBookings();
  return (
    <OfficeScope title="Bookings">
      {(office, officePicker) => <OfficeSchedule office={office} officePicker={officePicker} />}
    </OfficeScope>
  );
}

function OfficeSchedule({ office, officePicker }: { office: Office; officePicker: ReactNode }) {
  const now = useCurrentTime();
  const [chosenDay, setChosenDay] = useState('');
  const [chosenFloor, setChosenFloor] = useState('');
  const today = getDateKey(now, office.timeZone);
  const day = chosenDay > today ? chosenDay : today;
  const query = useDaySchedule(office.id, day);
  const { floors } = query;
  const floor = floors.includes(chosenFloor) ? chosenFloor : (floors[0] ?? '');
  const hasFloorChoice = floors.length > 1;

  return (
    <QueryScreen
      title="Bookings"
      subtitle={formatScheduleDay(day, office.timeZone)}
      actions={<Chip label="My bookings" onPress={() => router.push('/bookings/mine')} />}
      toolbar={
        <>
          <DaySelector today={today} value={day} onChange={setChosenDay} />
          {(officePicker || hasFloorChoice) && (
            <Row gap="sm">
              {officePicker}
              {hasFloorChoice && (
                <FloorPicker floors={floors} value={floor} onChange={setChosenFloor} />
              )}
            </Row>
          )}
        </>
      }
      query={query}
      skeleton={<FloorGridSkeleton />}
    >
      {(schedule) => <FloorSchedule schedule={schedule} floor={floor} now={now} />}
    </QueryScreen>
  );
}

type FloorScheduleProps = { schedule: DaySchedule; floor: string; now: number };

function FloorSchedule({ schedule: { office, day, spaces }, floor, now }: FloorScheduleProps) {
  const profile = useCurrentProfile();

  if (spaces.length === 0) {
    const addSpaceAction = {
      label: 'Add a space',
      onPress: () => router.push(`/admin/spaces/new?officeId=${office.id}`),
    };
    return (
      <EmptyState
        icon="grid"
        title="Nothing to book yet"
        message={`Rooms and resources appear here once an admin adds them to ${office.name}.`}
        action={isAdmin(profile) ? addSpaceAction : undefined}
      />
    );
  }

  const tiles = spaces
    .filter(({ space }) => space.floor === floor)
    .map((spaceSchedule) => ({ ...spaceSchedule.space, slots: buildSlots(spaceSchedule, now) }));
  return (
    <>
      <FloorGrid
        tiles={tiles}
        renderTile={({ slots, ...space }) => (
          <SpaceTile
            space={space}
            slots={slots}
            timeZone={office.timeZone}
            onPress={() =>
              router.push(`/bookings/spaces/${space.id}?officeId=${office.id}&day=${day}`)
            }
          />
        )}
      />
      <OccupancyLegend />
    </>
  );
}
