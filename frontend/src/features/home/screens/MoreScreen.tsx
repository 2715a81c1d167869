import { router } from 'expo-router';

import { signOut, useCurrentProfile } from '@/api/session';
import { useConfirm } from '@/components/DialogProvider';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ScrollScreen } from '@/components/ScrollScreen';

import { ProfileCard } from '../components/ProfileCard';
import { DESTINATIONS, groupDestinations } from '../destinations';

export function MoreScreen() {
  const profile = useCurrentProfile();
  const confirm = useConfirm();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out of Keyhall?',
      message: 'Anything saved on this phone for offline use will be removed.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <ScrollScreen overline="Your hub" title="More">
      <ProfileCard profile={profile} />
      {groupDestinations(DESTINATIONS, profile).map((group) => (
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
      ))}
      <ListGroup>
        <ListItem
          title="Sign out"
          subtitle={profile.email}
          icon="log-out"
          tone="error"
          hasChevron={false}
          onPress={() => void confirmSignOut()}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
