import { router } from 'expo-router';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { FilterChips } from '@/components/FilterChips';
import { ProgressRing } from '@/components/ProgressRing';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useOfficeOptions, useTeamOptions } from '@/features/directory/groups';
import { formatShortDate } from '@/lib/dates';
import { getPercent } from '@/lib/percent';

import type { GroupFilter } from '../queries';
import { countReaders } from '../readerCounts';

type Report = Schemas['MustReadReport'];

export function MustReadOverview({ report }: { report: Report }) {
  const { title, confirmedCount, readerCount, requiredRevision, requestedAt } = report;
  const progressText = `${confirmedCount} of ${readerCount} confirmed`;
  const requestText = report.isActive
    ? `asked ${formatShortDate(requestedAt)}`
    : 'no longer required';
  const pressProps = report.isActive
    ? {
        accessibilityLabel: `Open ${title}, ${progressText}`,
        onPress: () => router.push(report.path),
      }
    : {};
  return (
    <Card variant="hero" {...pressProps}>
      <Row gap="lg">
        <ProgressRing
          percent={getPercent(confirmedCount, readerCount)}
          accessibilityLabel={progressText}
        />
        <Column flex gap="xs">
          <Text variant="label" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            Revision {requiredRevision} · {requestText}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

interface GroupBreakdownProps {
  report: Report;
  isConfirmed: boolean;
  filter: GroupFilter;
  onChange: (filter: GroupFilter) => void;
}

/** A chip, with its count, for each office and team that has people in the list. */
export function GroupBreakdown({ report, isConfirmed, filter, onChange }: GroupBreakdownProps) {
  const dimensions = [
    { key: 'officeId', allLabel: 'All offices', groups: useOfficeOptions() },
    { key: 'teamId', allLabel: 'All teams', groups: useTeamOptions() },
  ] as const;

  return dimensions.map(({ key, allLabel, groups }) => {
    const options = groups.flatMap(({ value, label }) => {
      const count = countReaders(report.groups, { ...filter, [key]: value }, isConfirmed);
      return count > 0 || value === filter[key] ? [{ value, label: `${label} ${count}` }] : [];
    });
    return (
      options.length > 0 && (
        <FilterChips
          key={key}
          options={[{ value: undefined, label: allLabel }, ...options]}
          value={filter[key]}
          onChange={(value) => onChange({ ...filter, [key]: value })}
        />
      )
    );
  });
}
