import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Notice } from '@/components/Notice';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SkeletonList } from '@/components/SkeletonList';

import {
  formatCapacity,
  formatDatedSlotRange,
  formatFloor,
  formatSlotRange,
  joinDetails,
  SPACE_ICONS,
} from '../labels';
import { useAlternatives, type SlotRange } from '../queries';
import type { Space } from '../spaceQueries';

type AlternativeListProps = {
  space: Space;
  range: SlotRange;
  timeZone: string;
  onChoose: (spaceId: string, range: SlotRange) => void;
};

export function AlternativeList({ space, range, timeZone, onChoose }: AlternativeListProps) {
  const query = useAlternatives(space.id, range);
  return (
    <QueryBoundary query={query} skeleton={<SkeletonList variant="rows" count={3} />}>
      {({ nearestRange, otherSpaces }) => (
        <>
          {nearestRange && (
            <ListGroup title="Nearest free time">
              <ListItem
                icon="clock"
                title={formatDatedSlotRange(nearestRange, timeZone)}
                subtitle={space.name}
                onPress={() => onChoose(space.id, nearestRange)}
              />
            </ListGroup>
          )}
          <ListGroup title={`Free ${formatSlotRange(range, timeZone)}`}>
            {otherSpaces.map((otherSpace) => (
              <ListItem
                key={otherSpace.id}
                icon={SPACE_ICONS[otherSpace.kind]}
                tone="success"
                title={otherSpace.name}
                subtitle={joinDetails(formatCapacity(otherSpace), formatFloor(otherSpace.floor))}
                onPress={() => onChoose(otherSpace.id, range)}
              />
            ))}
          </ListGroup>
          {!nearestRange && otherSpaces.length === 0 && (
            <Notice message="Nothing similar is free. Try a shorter time or another week." />
          )}
        </>
      )}
    </QueryBoundary>
  );
}
