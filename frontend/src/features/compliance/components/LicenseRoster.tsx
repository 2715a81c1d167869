import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { ChipRow } from '@/components/ChipRow';
import { ExportButton } from '@/components/ExportButton';
import { FilterChips } from '@/components/FilterChips';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { Row } from '@/components/Row';
import { GroupChips } from '@/features/directory/components/GroupFilters';
import { getStatusLabel, STATUS_TONES } from '@/features/licenses/labels';
import { spacing, type Accent } from '@/theme/tokens';

import { describeGroups } from '../labels';
import {
  useLicenseCounts,
  useLicenseRoster,
  type GroupFilter,
  type LicenseProblem,
} from '../queries';

type Holder = Schemas['LicenseHolder'];

const PROBLEMS: { value: LicenseProblem; label: string; emptyTitle: string }[] = [
  { value: 'expired', label: 'Expired', emptyTitle: 'Nothing has expired' },
  { value: 'expiring', label: 'Expiring', emptyTitle: 'Nothing expires within 90 days' },
  { value: 'missing', label: 'Missing', emptyTitle: 'Every agent has both on file' },
  { value: 'unverified', label: 'To verify', emptyTitle: 'Everything is verified' },
];

type HolderBadge = { label: string; tone: Accent };

function listLicenseBadges(license: Schemas['LicenseSummary']): HolderBadge[] {
  const name = license.state ?? 'E&O';
  const statusBadge: HolderBadge = {
    label: `${name} · ${getStatusLabel(license)}`,
    tone: STATUS_TONES[license.status],
  };
  if (license.verifiedAt) {
    return [statusBadge];
  }
  const unverifiedBadge: HolderBadge = { label: `${name} · Not verified`, tone: 'neutral' };
  return license.status === 'valid' ? [unverifiedBadge] : [statusBadge, unverifiedBadge];
}

function listBadges({ licenses, missingKinds }: Holder): HolderBadge[] {
  return [
    ...licenses.flatMap(listLicenseBadges),
    ...missingKinds.map((kind) => ({
      label: kind === 'insurance' ? 'No E&O' : 'No license',
      tone: 'error' as const,
    })),
  ];
}

function HolderRow({ holder }: { holder: Holder }) {
  const { id, name, photoUrl } = holder.profile;
  const badges = listBadges(holder);
  return (
    <ListItem
      title={name}
      subtitle={describeGroups(holder.profile)}
      accessibilityLabel={[name, ...badges.map(({ label }) => label)].join(', ')}
      leading={<Avatar name={name} photoUrl={photoUrl} />}
      hasChevron={false}
      onPress={() => router.push(`/records/${id}`)}
    >
      <Row gap="xs" wrap style={styles.badges}>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
    </ListItem>
  );
}

export function LicenseRoster({ toolbar }: { toolbar: ReactNode }) {
  const [groups, setGroups] = useState<GroupFilter>({});
  const [problem, setProblem] = useState<LicenseProblem>();
  const filter = { ...groups, problem };
  const roster = useLicenseRoster(filter);
  const counts = useLicenseCounts(groups);
  const problemOptions = PROBLEMS.map(({ value, label }) => ({
    value,
    label: counts.data ? `${label} ${counts.data[value]}` : label,
  }));

  return (
    <ListScreen
      title="Compliance"
      toolbar={toolbar}
      actions={
        <ExportButton path="/license-roster/export" query={filter} fileName="License roster.csv" />
      }
      header={
        <>
          <FilterChips
            options={[{ value: undefined, label: 'Everyone' }, ...problemOptions]}
            value={problem}
            onChange={setProblem}
            wrap
          />
          <ChipRow>
            <GroupChips filters={groups} onChange={setGroups} />
          </ChipRow>
        </>
      }
      list={roster}
      onRefresh={() => Promise.all([roster.refetch(), counts.refetch()])}
      keyExtractor={({ profile }) => profile.id}
      isGrouped
      renderItem={(holder) => <HolderRow holder={holder} />}
      empty={{
        icon: problem ? 'check-circle' : 'users',
        tone: problem && 'success',
        title: PROBLEMS.find(({ value }) => value === problem)?.emptyTitle ?? 'No agents here',
        message: problem ? undefined : 'Agents appear here once they have set up their accounts.',
      }}
    />
  );
}

const styles = StyleSheet.create({ badges: { paddingTop: spacing.xs } });
