import { signOut, useCurrentProfile } from '@/api/session';
import { useConfirm } from '@/components/DialogProvider';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ScrollScreen } from '@/components/ScrollScreen';

import { DestinationGroups } from '../components/DestinationGroups';
import { ProfileCard } from '../components/ProfileCard';
import { MORE_DESTINATIONS } from '../destinations';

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
      <DestinationGroups destinations={MORE_DESTINATIONS} />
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
