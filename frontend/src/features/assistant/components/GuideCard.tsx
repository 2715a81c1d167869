import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { IconCircle } from '@/components/IconCircle';
import { Markdown } from '@/components/Markdown';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

type GuideCardProps = {
  guide: Schemas['Guide'];
  /** A cited guide omits its title, which the citation below it shows. */
  isCited: boolean;
};

export function GuideCard({ guide, isCited }: GuideCardProps) {
  const [stepIndex, setStepIndex] = useState(0);
  const stepCount = guide.steps.length;
  const isLastStep = stepIndex === stepCount - 1;
  const progressLabel = `Step ${stepIndex + 1} of ${stepCount}`;

  return (
    <>
      {guide.introduction ? <Markdown text={guide.introduction} /> : null}
      <Row gap="md">
        <IconCircle icon={isLastStep ? 'check' : 'list'} tone="success" />
        <Column flex gap="xs">
          {!isCited && <Text variant="label">{guide.title}</Text>}
          <Text variant="caption" tone="neutral" isTabular>
            {progressLabel}
          </Text>
          <ProgressBar
            percent={(100 * (stepIndex + 1)) / stepCount}
            accessibilityLabel={progressLabel}
          />
        </Column>
      </Row>
      <Column aria-live="polite">
        <Markdown text={guide.steps[stepIndex] ?? ''} />
      </Column>
      <Row gap="sm">
        <Button
          label="Back"
          accessibilityLabel="Back a step"
          variant="secondary"
          size="compact"
          flex
          disabled={stepIndex === 0}
          onPress={() => setStepIndex(stepIndex - 1)}
        />
        <Button
          label={isLastStep ? 'Start over' : 'Next'}
          variant={isLastStep ? 'secondary' : 'tonal'}
          size="compact"
          flex
          onPress={() => setStepIndex(isLastStep ? 0 : stepIndex + 1)}
        />
      </Row>
    </>
  );
}
