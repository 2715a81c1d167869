import { ScrollScreen } from '@/components/ScrollScreen';

import { DestinationGroups } from '../components/DestinationGroups';
import { ADMIN_DESTINATIONS } from '../destinations';

export function AdminDashboardScreen() {
  return (
    <ScrollScreen overline="Admin dashboard" title="Admin">
      <DestinationGroups destinations={ADMIN_DESTINATIONS} />
    </ScrollScreen>
  );
}
