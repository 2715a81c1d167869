import { router } from 'expo-router';

import { useCurrentProfile } from '@/api/session';
import type { Schemas } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { IconCircle } from '@/components/IconCircle';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { getPercent } from '@/lib/percent';

import { CATEGORIES, describeProgress, getAssignmentBadge } from '../labels';

export function AssignmentCard({ assignment }: { assignment: Schemas['AssignmentSummary'] }) {
  const { timeZone } = useCurrentProfile();
  const isCompleted = assignment.status === 'completed';
  const tone = isCompleted ? 'success' : 'primary';
  const badge = getAssignmentBadge(assignment, timeZone);
  const progressText = describeProgress(assignment, timeZone);

  return (
    <Card
      accessibilityLabel={[assignment.courseTitle, progressText, badge.label].join(', ')}
      onPress={() => router.push(`/assignments/${assignment.id}`)}
    >
      <Row gap="md">
        <IconCircle
          icon={isCompleted ? 'check' : CATEGORIES[assignment.course.category].icon}
          tone={tone}
        />
        <Column flex gap="xxs">
          <Text variant="label" numberOfLines={2}>
            {assignment.courseTitle}
          </Text>
          <Text variant="caption" tone="muted">
            {progressText}
          </Text>
        </Column>
      </Row>
      <Row gap="md">
        <ProgressBar
          flex
          tone={tone}
          percent={getPercent(assignment.doneModuleCount, assignment.moduleCount)}
          accessibilityLabel="Course progress"
        />
        <Badge {...badge} />
      </Row>
    </Card>
  );
}
