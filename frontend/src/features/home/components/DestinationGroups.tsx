import { router } from 'expo-router';

import { useCurrentProfile } from '@/api/session';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';

import { groupDestinations, type Destination } from '../destinations';

export function DestinationGroups({ destinations }: { destinations: readonly Destination[] }) {
  const profile = useCurrentProfile();
  return groupDestinations(destinations, profile).map((group) => (
    <ListGroup key={group.title} title={group.title}>
      {group.destinations.map(({ title, subtitle, icon, href }) => (
        <ListItem
          key={title}
          title={title}
          subtitle={subtitle}
          icon={icon}
          onPress={() => router.push(href)}
        />
      ))}
    </ListGroup>
  ));
}
