import { router } from 'expo-router';

import { isAppPath } from '@/lib/paths';

/** Opens `path`, or the notification list when `path` is not a route of this app. */
export function openNotificationPath(path: unknown): void {
  router.navigate(isAppPath(path) ? path : '/notifications');
}
