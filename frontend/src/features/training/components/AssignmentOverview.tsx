import { useCurrentProfile } from '@/api/session';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { ProgressRing } from '@/components/ProgressRing';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { getPercent } from '@/lib/percent';

import { describeProgress, getAssignmentBadge } from '../labels';
import type { Assignment } from '../queries';

export function AssignmentOverview({ assignment }: { assignment: Assignment }) {
  const { timeZone } = useCurrentProfile();
  return (
    <Card variant="hero" gap="lg">
      <Row gap="lg">
        <ProgressRing
          percent={getPercent(assignment.doneModuleCount, assignment.moduleCount)}
          accessibilityLabel="Course progress"
        />
        <Column flex gap="xs">
          <Text variant="heading">{assignment.courseTitle}</Text>
          <Text variant="caption" tone="neutral">
            {describeProgress(assignment, timeZone)}
          </Text>
          <Row>
            <Badge {...getAssignmentBadge(assignment, timeZone)} />
          </Row>
        </Column>
      </Row>
      {assignment.course.description ? (
        <Text variant="bodySmall" tone="neutral">
          {assignment.course.description}
        </Text>
      ) : null}
    </Card>
  );
}
