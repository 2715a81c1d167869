import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

export function IconCaption({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size="xs" tone="muted" />
      <Text variant="caption" tone="muted" flex>
        {text}
      </Text>
    </Row>
  );
}
