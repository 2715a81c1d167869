import { router } from 'expo-router';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { Icon } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatRelativeTime } from '@/lib/dates';

import { COPY_KINDS, formatCharacterCount } from '../copyKinds';
import type { Draft } from '../queries';

const PREVIEW_LENGTH = 200;

export function DraftCard({ draft }: { draft: Draft }) {
  const { label, icon } = COPY_KINDS[draft.kind];
  const preview = draft.text.slice(0, PREVIEW_LENGTH).replace(/\n+/g, '\n');
  const flagLabel = draft.flagCount > 0 ? 'Check the wording' : '';
  return (
    <Card
      accessibilityLabel={[label, flagLabel, preview].filter(Boolean).join(', ')}
      onPress={() => router.push(`/drafts/${draft.id}`)}
    >
      <Row gap="md">
        <IconCircle icon={icon} tone="success" />
        <Column flex>
          <Text variant="label">{label}</Text>
          <Text variant="caption" tone="muted">
            {formatRelativeTime(draft.updatedAt)} · {formatCharacterCount(draft.text)}
          </Text>
        </Column>
        <Icon name="chevron-right" size="sm" tone="muted" />
      </Row>
      <Text variant="bodySmall" tone="neutral" numberOfLines={3}>
        {preview}
      </Text>
      {flagLabel ? (
        <Row>
          <Badge label={flagLabel} tone="warning" icon="alert-triangle" />
        </Row>
      ) : null}
    </Card>
  );
}
