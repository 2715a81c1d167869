import { router } from 'expo-router';
import { useState } from 'react';

import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { formatPeopleCount } from '@/lib/text';

import { usePeopleCounts } from '../adminQueries';
import { useOffices, useTeams, type Team } from '../groups';
import { getTimeZoneLabel } from '../timeZones';

const GROUP_KINDS = {
  offices: {
    icon: 'map-pin',
    addLabel: 'Add an office',
    emptyTitle: 'No offices yet',
    emptyMessage: 'An office sets the time zone for its people, rooms and due dates.',
    emptyActionLabel: 'Add the first office',
    countsKey: 'countsByOfficeId',
  },
  teams: {
    icon: 'users',
    addLabel: 'Add a team',
    emptyTitle: 'No teams yet',
    emptyMessage: 'Teams group people in the directory and for training.',
    emptyActionLabel: 'Add the first team',
    countsKey: 'countsByTeamId',
  },
} as const;

const KIND_OPTIONS = [
  { value: 'offices', label: 'Offices' },
  { value: 'teams', label: 'Teams' },
] as const;

export function GroupsScreen() {
  const [kind, setKind] = useState<keyof typeof GROUP_KINDS>('offices');
  const query = { offices: useOffices(), teams: useTeams() }[kind];
  const counts = usePeopleCounts();
  const { icon, addLabel, emptyTitle, emptyMessage, emptyActionLabel, countsKey } =
    GROUP_KINDS[kind];
  const groups: (Team & { timeZone?: string })[] = query.data ?? [];
  const openNewGroup = () => router.push(`/admin/${kind}/new`);

  return (
    <ListScreen
      title="Offices and teams"
      toolbar={
        <SegmentedControl
          accessibilityLabel="Show"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      }
      floatingAction={{ accessibilityLabel: addLabel, onPress: openNewGroup }}
      list={{ ...query, items: groups }}
      onRefresh={() => Promise.all([query.refetch(), counts.refetch()])}
      isGrouped
      empty={{
        icon,
        title: emptyTitle,
        message: emptyMessage,
        action: { label: emptyActionLabel, icon: 'plus', onPress: openNewGroup },
      }}
      renderItem={({ id, name, timeZone }) => (
        <ListItem
          icon={icon}
          title={name}
          subtitle={timeZone && getTimeZoneLabel(timeZone)}
          value={counts.data && formatPeopleCount(counts.data[countsKey][id] ?? 0)}
          onPress={() => router.push(`/admin/${kind}/${id}`)}
        />
      )}
    />
  );
}
