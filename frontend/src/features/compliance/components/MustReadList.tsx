import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ListScreen } from '@/components/ListScreen';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatShortDate } from '@/lib/dates';
import { getPercent } from '@/lib/percent';

import { MUST_READ_KINDS } from '../labels';
import { useMustReads } from '../queries';

type MustRead = Schemas['MustReadSummary'];

function StatusBadge({ isActive, readerCount, confirmedCount }: MustRead) {
  if (!isActive) {
    return <Badge label="No longer required" />;
  }
  return readerCount > confirmedCount ? (
    <Badge label={`${readerCount - confirmedCount} outstanding`} tone="warning" />
  ) : (
    <Badge label="All confirmed" tone="success" />
  );
}

function MustReadCard({ mustRead }: { mustRead: MustRead }) {
  const { id, kind, title, requestedAt, confirmedCount, readerCount } = mustRead;
  const progressText = `${confirmedCount} of ${readerCount} confirmed`;
  return (
    <Card
      accessibilityLabel={`${title}, ${progressText}`}
      onPress={() => router.push(`/compliance/must-reads/${id}`)}
    >
      <Row gap="sm">
        <Text variant="caption" tone="muted" flex>
          {MUST_READ_KINDS[kind].label} · {formatShortDate(requestedAt)}
        </Text>
        <StatusBadge {...mustRead} />
      </Row>
      <Text variant="label" numberOfLines={2}>
        {title}
      </Text>
      <Row gap="md">
        <ProgressBar
          percent={getPercent(confirmedCount, readerCount)}
          accessibilityLabel={progressText}
          flex
        />
        <Text variant="caption" tone="muted" isTabular>
          {confirmedCount} of {readerCount}
        </Text>
      </Row>
    </Card>
  );
}

export function MustReadList({ toolbar }: { toolbar: ReactNode }) {
  return (
    <ListScreen
      title="Compliance"
      toolbar={toolbar}
      list={useMustReads()}
      renderItem={(mustRead) => <MustReadCard mustRead={mustRead} />}
      empty={{
        icon: 'check-square',
        title: 'No must-reads yet',
        message: 'Turn on Must-read when you publish an announcement or an article.',
      }}
    />
  );
}
