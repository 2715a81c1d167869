import { ListItem } from '@/components/ListItem';
import { useServices } from '@/services/ServicesContext';

import { useNotificationPermission, useRequestNotificationPermission } from '../permission';

const ROWS_BY_PERMISSION = {
  granted: {
    icon: 'bell',
    tone: 'success',
    title: 'Notifications on',
    subtitle: 'Open system settings to change them',
  },
  denied: {
    icon: 'bell-off',
    tone: 'warning',
    title: 'Notifications off',
    subtitle: 'Open system settings to turn them on',
  },
  undetermined: {
    icon: 'bell-off',
    tone: 'warning',
    title: 'Notifications off',
    subtitle: 'Tap to turn them on',
  },
} as const;

/** A row for a ListGroup. */
export function NotificationStatusRow() {
  const { notifications } = useServices();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();

  if (!permission) {
    return <ListItem icon="bell" tone="neutral" title="Notifications" subtitle="Checking…" />;
  }
  return (
    <ListItem
      {...ROWS_BY_PERMISSION[permission]}
      // iOS lists no notification setting for an app that has never asked.
      onPress={() =>
        permission === 'undetermined'
          ? requestPermission.mutate()
          : void notifications.openSystemSettings()
      }
    />
  );
}
