import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Column } from '@/components/Column';
import { IconCircle } from '@/components/IconCircle';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatClockTime } from '@/lib/dates';
import { sizes, spacing } from '@/theme/tokens';

import { AUDIT_CATEGORIES } from '../auditCategories';

function ChangeLine({ label, before, after }: Schemas['AuditChange']) {
  return (
    <Text variant="caption" tone="muted">
      {label}: {before === null ? '' : `${before} → `}
      <Text variant="caption" weight="medium">
        {after ?? 'None'}
      </Text>
    </Text>
  );
}

type AuditEntryRowProps = { entry: Schemas['AuditEntry']; timeZone: string };

export function AuditEntryRow({ entry, timeZone }: AuditEntryRowProps) {
  const icon = AUDIT_CATEGORIES.find(({ value }) => value === entry.category)?.icon ?? 'edit-2';
  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <IconCircle icon={icon} tone="neutral" />
      <Column flex gap="xs">
        <Text variant="label">{entry.summary}</Text>
        <Text variant="bodySmall" tone="neutral">
          {entry.subjectLabel}
        </Text>
        {entry.changes.map((change) => (
          <ChangeLine key={change.label} {...change} />
        ))}
        <Text variant="caption" tone="muted">
          By {entry.actor?.name ?? 'the system'} at {formatClockTime(entry.createdAt, timeZone)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.md },
});
