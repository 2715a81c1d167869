import { useEffect } from 'react';

import { isAppPath } from '@/lib/paths';
import { useServices } from '@/services/ServicesContext';

import { openNotificationPath } from '../openNotificationPath';
import { useLiveNotifications, useMarkNotificationsRead } from '../queries';
import { usePushRegistration } from '../usePushRegistration';

/** Mounted once for a session: registers for pushes, follows their taps and keeps the bell current. */
export function NotificationSync() {
  const { notifications } = useServices();
  const { mutate: markRead } = useMarkNotificationsRead();

  usePushRegistration();
  useLiveNotifications();
  useEffect(
    () =>
      notifications.subscribeToTaps(({ path }) => {
        openNotificationPath(path);
        if (isAppPath(path)) {
          markRead({ path });
        }
      }),
    [notifications, markRead],
  );

  return null;
}
