import { useCurrentProfile } from '@/api/session';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useConfirmSignOut } from '@/features/accounts/useConfirmSignOut';

import { DestinationGroups } from '../components/DestinationGroups';
import { ProfileCard } from '../components/ProfileCard';
import { MORE_DESTINATIONS } from '../destinations';

export function MoreScreen() {
  const profile = useCurrentProfile();
  const confirmSignOut = useConfirmSignOut();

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
