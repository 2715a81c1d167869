import { router } from 'expo-router';

import { Avatar } from '@/components/Avatar';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { formatDayLabel } from '@/lib/dates';

import { useActiveUsers } from '../queries';

export function ActiveUsersScreen() {
  return (
    <ListScreen
      title="Weekly active users"
      subtitle="Used Keyhall in the last 7 days"
      list={useActiveUsers()}
      isGrouped
      renderItem={({ id, name, photoUrl, activeDayCount, lastActiveDay }) => (
        <ListItem
          leading={<Avatar name={name} photoUrl={photoUrl} />}
          title={name}
          subtitle={`Active on ${activeDayCount} of 7 days`}
          value={formatDayLabel(lastActiveDay)}
          onPress={() => router.push(`/admin/users/${id}`)}
        />
      )}
      empty={{
        icon: 'users',
        title: 'No one was active this week',
        message: 'People appear here when they open Keyhall.',
      }}
    />
  );
}
