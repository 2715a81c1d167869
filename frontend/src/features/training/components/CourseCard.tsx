import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { IconCircle } from '@/components/IconCircle';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { getPercent } from '@/lib/percent';
import { formatCount } from '@/lib/text';

import { countLearners, getCourseBadge } from '../courseLabels';
import { CATEGORIES } from '../labels';

type CourseCardProps = {
  course: Schemas['CourseSummary'];
  /** Replaces the badge, and makes the card itself inert. */
  controls?: ReactNode;
};

export function CourseCard({ course, controls }: CourseCardProps) {
  const { title, counts } = course;
  const learnerCount = countLearners(counts);
  const badge = getCourseBadge(course);
  const completionText = `${counts.completed} of ${learnerCount} completed`;
  const pressProps = controls
    ? {}
    : {
        accessibilityLabel: [title, badge.label, completionText].join(', '),
        onPress: () => router.push(`/admin/courses/${course.id}`),
      };

  return (
    <Card {...pressProps}>
      <Row gap="md">
        <IconCircle icon={CATEGORIES[course.category].icon} />
        <Column flex gap="xxs">
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Row gap="sm" justify="space-between" wrap>
            <Text variant="caption" tone="muted">
              {formatCount(course.moduleCount, 'module')}
              {course.repeatsYearly ? ' · Yearly' : ''}
            </Text>
            {!controls && <Badge {...badge} />}
          </Row>
        </Column>
        {controls}
      </Row>
      {learnerCount > 0 && !controls && (
        <Column gap="sm">
          <ProgressBar
            percent={getPercent(counts.completed, learnerCount)}
            tone="success"
            accessibilityLabel="Completion"
          />
          <Row justify="space-between">
            <Text variant="caption" tone="neutral">
              {completionText}
            </Text>
            {counts.overdue > 0 && (
              <Text variant="caption" tone="error">{`${counts.overdue} overdue`}</Text>
            )}
          </Row>
        </Column>
      )}
    </Card>
  );
}
