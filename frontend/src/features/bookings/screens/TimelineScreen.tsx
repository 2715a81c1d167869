import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/PageHeader';
import { QueryScreen } from '@/components/QueryScreen';
import { SkeletonList } from '@/components/SkeletonList';
import { getDateKey } from '@/lib/dates';

import { SpaceTimeline } from '../components/SpaceTimeline';
import { useDaySchedule, type SlotRange } from '../queries';

type Alternative = { spaceId: string; day: string; range: SlotRange };

export function TimelineScreen() {
  const params = useLocalSearchParams<{ id: string; officeId: string; day: string }>();
  // Chosen after "Slot just taken"; it replaces the space and the day of the route.
  const [alternative, setAlternative] = useState<Alternative>();
  const spaceId = alternative?.spaceId ?? params.id;
  const day = alternative?.day ?? params.day;
  const query = useDaySchedule(params.officeId, day);
  const schedule = query.data?.spaces.find(({ space }) => space.id === spaceId);

  if (!query.data || !schedule) {
    return (
      <QueryScreen title="Bookings" query={query} skeleton={<SkeletonList variant="rows" />}>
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
      key={`${spaceId} ${alternative?.range.start} ${alternative?.range.end}`}
      schedule={schedule}
      day={query.data.day}
      timeZone={timeZone}
      savedAt={query.dataUpdatedAt}
      initialRange={alternative?.range}
      onRefresh={query.refetch}
      onChooseAlternative={(otherSpaceId, range) =>
        setAlternative({ spaceId: otherSpaceId, day: getDateKey(range.start, timeZone), range })
      }
    />
  );
}
