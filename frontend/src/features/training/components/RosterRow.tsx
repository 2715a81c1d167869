import { useCurrentProfile } from '@/api/session';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { ListItem } from '@/components/ListItem';

import { describeProgress, getAssignmentBadge } from '../labels';

type RosterRowProps = { entry: Schemas['RosterEntry']; onPress?: () => void };

export function RosterRow({ entry, onPress }: RosterRowProps) {
  const { timeZone } = useCurrentProfile();
  const { name, photoUrl } = entry.user;
  const badge = getAssignmentBadge(entry, timeZone);
  const progressText = describeProgress(entry, timeZone);
  return (
    <ListItem
      title={name}
      subtitle={describeProgress(entry, timeZone, { isCompact: true })}
      accessibilityLabel={[name, progressText, badge.label].join(', ')}
      leading={<Avatar name={name} photoUrl={photoUrl} />}
      trailing={<Badge {...badge} />}
      onPress={onPress}
    />
  );
}
