import { memo } from 'react';

import { Column } from '@/components/Column';
import { Text } from '@/components/Text';

export const DaySeparator = memo(function DaySeparator({ label }: { label: string }) {
  return (
    <Column padding="sm">
      <Text variant="overline" tone="muted" align="center" role="heading">
        {label}
      </Text>
    </Column>
  );
});
