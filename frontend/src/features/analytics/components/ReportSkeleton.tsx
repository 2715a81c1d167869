import { Column } from '@/components/Column';
import { Row } from '@/components/Row';
import { Skeleton } from '@/components/Skeleton';

function TileRowSkeleton() {
  return (
    <Row gap="md">
      <Column flex>
        <Skeleton height={116} radius="lg" />
      </Column>
      <Column flex>
        <Skeleton height={116} radius="lg" />
      </Column>
    </Row>
  );
}

export function ReportSkeleton() {
  return (
    <Column accessible role="progressbar" accessibilityLabel="Loading" gap="md">
      <TileRowSkeleton />
      <TileRowSkeleton />
      <Skeleton height={228} radius="lg" />
    </Column>
  );
}
