import { router } from 'expo-router';
import { useState } from 'react';

import type { Profile } from '@/api/session';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { DebouncedSearchField } from '@/components/DebouncedSearchField';
import type { EmptyStateProps } from '@/components/EmptyState';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import type { ListSource } from '@/components/listSource';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ROLE_LABELS } from '@/features/accounts/roles';
import { formatShortDate } from '@/lib/dates';
import { useRouteChoice } from '@/lib/useRouteChoice';

import { useInvitations, usePeopleCounts, type Invitation } from '../adminQueries';
import { InvitationSheet } from '../components/InvitationSheet';
import { PersonRow } from '../components/PersonRow';
import { usePeopleSearch } from '../queries';
import { NO_MATCHES } from '../usePersonPicker';

type UserStatus = 'active' | 'invited' | 'deactivated';

const EMPTY_STATES: Record<UserStatus, EmptyStateProps> = {
  active: NO_MATCHES,
  invited: {
    icon: 'mail',
    title: 'No open invitations',
    message: 'Invite one person with +, or import your whole roster.',
  },
  deactivated: {
    icon: 'user-x',
    title: 'No one is deactivated',
    message: 'People you deactivate appear here, where you can bring them back.',
  },
};

function formatSegmentLabel(label: string, count: number | undefined): string {
  return count ? `${label} ${count.toLocaleString()}` : label;
}

function describeInvitation({ name, email, role, sentAt }: Invitation): string {
  const details = `${ROLE_LABELS[role]} · sent ${formatShortDate(sentAt)}`;
  return name ? `${email}\n${details}` : details;
}

function RoleBadge({ role }: Pick<Profile, 'role'>) {
  return role === 'agent' ? null : (
    <Badge label={ROLE_LABELS[role]} tone={role === 'admin' ? 'primary' : 'info'} />
  );
}

export function UsersScreen() {
  const [status, setStatus] = useRouteChoice('status', ['active', 'invited', 'deactivated']);
  const [query, setQuery] = useState('');
  const [selectedInvitation, setSelectedInvitation] = useState<Invitation | null>(null);
  const counts = usePeopleCounts();
  const profiles = usePeopleSearch(query, { active: status !== 'deactivated' });
  const invitations = useInvitations(query);
  const list: ListSource<Profile | Invitation> = status === 'invited' ? invitations : profiles;

  function renderUser(user: Profile | Invitation) {
    if ('sentAt' in user) {
      return (
        <ListItem
          icon="mail"
          tone="neutral"
          title={user.name || user.email}
          subtitle={describeInvitation(user)}
          subtitleLineCount={3}
          hasChevron={false}
          onPress={() => setSelectedInvitation(user)}
        />
      );
    }
    return (
      <PersonRow
        profile={user}
        trailing={<RoleBadge role={user.role} />}
        onPress={() => router.push(`/admin/users/${user.id}`)}
      />
    );
  }

  return (
    <>
      <ListScreen<Profile | Invitation>
        title="Users"
        actions={
          <Button
            label="Import"
            accessibilityLabel="Import roster"
            icon="upload"
            variant="secondary"
            size="compact"
            onPress={() => router.push('/admin/users/import')}
          />
        }
        toolbar={
          <>
            <SegmentedControl
              accessibilityLabel="Status"
              value={status}
              onChange={setStatus}
              options={[
                { value: 'active', label: formatSegmentLabel('Active', counts.data?.activeCount) },
                {
                  value: 'invited',
                  label: formatSegmentLabel('Invited', counts.data?.invitedCount),
                },
                {
                  value: 'deactivated',
                  label: formatSegmentLabel('Deactivated', counts.data?.deactivatedCount),
                },
              ]}
            />
            <DebouncedSearchField placeholder="Search users" onSearch={setQuery} />
          </>
        }
        floatingAction={{
          accessibilityLabel: 'Invite someone',
          onPress: () => router.push('/admin/users/invite'),
        }}
        list={list}
        isGrouped
        empty={query ? NO_MATCHES : EMPTY_STATES[status]}
        renderItem={renderUser}
        onRefresh={() => Promise.all([list.refetch?.(), counts.refetch()])}
      />
      <InvitationSheet
        invitation={selectedInvitation}
        onClose={() => setSelectedInvitation(null)}
      />
    </>
  );
}
