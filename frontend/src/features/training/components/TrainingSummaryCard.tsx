import { router } from 'expo-router';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { ProgressRing } from '@/components/ProgressRing';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { getPercent } from '@/lib/percent';
import { formatCount } from '@/lib/text';

import { describeModule, getModulePath } from '../labels';

export function TrainingSummaryCard({ summary }: { summary: Schemas['TrainingSummary'] }) {
  const { doneModuleCount, moduleCount, next } = summary;
  const heading = `${doneModuleCount} of ${formatCount(moduleCount, 'module')} done`;
  const pressProps = next
    ? {
        accessibilityLabel: `${heading}. Next: ${next.module.title}`,
        onPress: () => router.push(getModulePath(next.assignmentId, next.module.id)),
      }
    : {};

  return (
    <Card variant="hero" {...pressProps}>
      <Row gap="lg">
        <ProgressRing
          percent={getPercent(doneModuleCount, moduleCount)}
          accessibilityLabel="Training progress"
        />
        <Column flex gap="xs">
          <Text variant="heading">{heading}</Text>
          <Text variant="caption" tone="neutral" numberOfLines={2}>
            {next ? `Next: ${next.module.title}` : 'You’re all caught up.'}
          </Text>
          {next && (
            <Text variant="caption" tone="muted">
              {describeModule(next.module)}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
