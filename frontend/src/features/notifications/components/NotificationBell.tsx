import { router } from 'expo-router';

import { IconButton } from '@/components/IconButton';

import { useUnreadNotificationCount } from '../queries';

export function NotificationBell() {
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="bell"
      accessibilityLabel="Notifications"
      badgeCount={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
