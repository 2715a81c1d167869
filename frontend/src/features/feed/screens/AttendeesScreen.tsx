import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { SegmentedControl } from '@/components/SegmentedControl';

import { getFirstLine, RSVP_OPTIONS } from '../labels';
import { useAttendees, usePost, type RsvpStatus } from '../queries';

export function AttendeesScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [status, setStatus] = useState<RsvpStatus>('going');
  const attendees = useAttendees(id, status);
  const event = usePost(id).data;

  return (
    <ListScreen
      title="Attendees"
      subtitle={event && getFirstLine(event)}
      toolbar={
        <SegmentedControl
          accessibilityLabel="Response"
          options={RSVP_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      }
      list={attendees}
      isGrouped
      renderItem={(person) => (
        <ListItem
          title={person.name}
          subtitle={person.title}
          leading={<Avatar name={person.name} photoUrl={person.photoUrl} />}
          onPress={person.active ? () => router.push(`/directory/${person.id}`) : undefined}
        />
      )}
      empty={{
        icon: 'users',
        title: 'No one yet',
        message: 'People who give this answer will appear here.',
      }}
    />
  );
}
