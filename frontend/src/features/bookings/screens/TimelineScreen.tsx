import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/PageHeader';
import { QueryScreen } from '@/components/QueryScreen';
import { getDateKey } from '@/lib/dates';

import { SpaceTimeline } from '../components/SpaceTimeline';
import { TimelineSkeleton } from '../components/TimelineSkeleton';
import { useDaySchedule, type SlotRange } from '../queries';

type TimelineTarget = { spaceId: string; day: string; range?: SlotRange };

export function TimelineScreen() {
  const params = useLocalSearchParams<{ id: string; officeId: string; day: string }>();
  // A closed day and "Slot just taken" offer another day or space than the route's.
  const [target, setTarget] = useState<TimelineTarget>({ spaceId: params.id, day: params.day });
  const { spaceId, day, range } = target;
  const query = useDaySchedule(params.officeId, day);
  const schedule = query.data?.spaces.find(({ space }) => space.id === spaceId);

  if (!query.data || !schedule) {
    return (
      <QueryScreen title="Bookings" query={query} skeleton={<TimelineSkeleton />}>
        {() => (
          <EmptyState
            icon="archive"
            title="This space can no longer be booked"
            action={{ label: 'Choose another', onPress: navigateBack }}
          />
        )}
      </QueryScreen>
    );
  }

  const { timeZone } = query.data.office;
  return (
    <SpaceTimeline
      key={`${spaceId} ${range?.start} ${range?.end}`}
      schedule={schedule}
      day={query.data.day}
      timeZone={timeZone}
      savedAt={query.dataUpdatedAt}
      initialRange={range}
      onRefresh={query.refetch}
      onChangeDay={(otherDay) => setTarget({ spaceId, day: otherDay })}
      onChooseAlternative={(otherSpaceId, freeRange) =>
        setTarget({
          spaceId: otherSpaceId,
          day: getDateKey(freeRange.start, timeZone),
          range: freeRange,
        })
      }
    />
  );
}
