import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

import { openNotificationPath } from '../openNotificationPath';
import { useLiveNotifications } from '../queries';
import { usePushRegistration } from '../usePushRegistration';

/** Mounted once for a session: registers for pushes, follows their taps and keeps the bell current. */
export function NotificationSync() {
  const { notifications } = useServices();

  usePushRegistration();
  useLiveNotifications();
  useEffect(
    () => notifications.subscribeToTaps(({ path }) => openNotificationPath(path)),
    [notifications],
  );

  return null;
}
