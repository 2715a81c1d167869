import { Column } from '@/components/Column';
import { Row } from '@/components/Row';
import { Skeleton } from '@/components/Skeleton';
import { sizes } from '@/theme/tokens';

import { TIME_COLUMN_WIDTH } from './SlotTimeline';

const ROW_COUNT = 10;

export function TimelineSkeleton() {
  return (
    <Column accessible role="progressbar" accessibilityLabel="Loading" gap="xs">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index} gap="md">
          <Skeleton width={TIME_COLUMN_WIDTH} />
          <Column flex>
            <Skeleton height={sizes.touchTarget} radius="sm" />
          </Column>
        </Row>
      ))}
    </Column>
  );
}
