import type { ReactNode } from 'react';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Column } from '@/components/Column';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

type PersonLineProps = { person: Schemas['PersonSummary']; caption: string; trailing?: ReactNode };

export function PersonLine({ person, caption, trailing }: PersonLineProps) {
  return (
    <Row gap="md">
      <Avatar name={person.name} photoUrl={person.photoUrl} />
      <Column flex gap="xxs">
        <Text variant="label" numberOfLines={1}>
          {person.name}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {caption}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
