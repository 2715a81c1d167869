import { Column } from '@/components/Column';
import type { IconName } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';

type StepIntroProps = { icon: IconName; heading: string; message: string };

export function StepIntro({ icon, heading, message }: StepIntroProps) {
  return (
    <Column align="center" gap="sm" padding="sm">
      <IconCircle icon={icon} size="xl" />
      <Text variant="headline" role="heading" align="center">
        {heading}
      </Text>
      <Text variant="bodySmall" tone="muted" align="center">
        {message}
      </Text>
    </Column>
  );
}
